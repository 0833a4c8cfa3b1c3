import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  createOrderLine,
  failField,
  mockApi,
  pressButton,
  renderShipmentForm,
  submitShipmentForm,
} from '../../../../dev/testing';
import { renderedFieldNames } from '../../../../dev/testing/profiledQuantityField';

jest.mock('../../../design-system/form/QuantityField', () =>
  require('../../../../dev/testing/profiledQuantityField'),
);

const LINES = Array.from({ length: 200 }, (_, index) =>
  createOrderLine(index + 1, { remainingQty: 10 }),
);
const ERROR_HINT = 'Check the fields marked in red.';

let scrollToIndex;

async function typeThirdQuantity(text) {
  renderedFieldNames.clear();
  await fireEvent.changeText(screen.getByLabelText('Quantity of Drive 3'), text);
}

async function submitWithRefusedLine(index) {
  const refusal = failField(422, `lines.${index}.qty`, 'exceedsRemaining', { max: 3 });
  mockApi('post', '/shipments', refusal);
  await pressButton('Record shipment');
  await screen.findByText(ERROR_HINT);
  await screen.findByRole('button', { name: 'Record shipment', disabled: false });
}

beforeEach(async () => {
  scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
  await renderShipmentForm({ lines: LINES });
});

afterEach(() => scrollToIndex.mockRestore());

it('mounts only the first lines', () => {
  expect(screen.getAllByLabelText(/^Quantity of/).length).toBeLessThan(30);
});

it('renders one line for a keystroke that changes the count of shipped lines', async () => {
  await typeThirdQuantity('0');
  await screen.findByText(/199 of 200/);

  expect([...renderedFieldNames]).toEqual(['quantities.product-3']);
});

it('renders one line for a keystroke that is validated after a failed submit', async () => {
  await submitWithRefusedLine(150);

  await typeThirdQuantity('11');
  await screen.findByText('Enter 10 or less.');

  expect([...renderedFieldNames]).toEqual(['quantities.product-3']);
});

it('ships the lines that are not mounted', async () => {
  const { lines } = await submitShipmentForm();

  expect(lines).toEqual(LINES.map(({ productId }) => ({ productId, qty: 10 })));
});

it('sets the lines that are not mounted to 0', async () => {
  await pressButton('Set all to 0');
  await typeThirdQuantity('2');

  expect((await submitShipmentForm()).lines).toEqual([{ productId: 'product-3', qty: 2 }]);
});

it('scrolls to a refused line that is not mounted', async () => {
  await submitWithRefusedLine(150);

  await waitFor(() =>
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 150 })),
  );
});

it('clears the error of a line that is not mounted when all are set to 0', async () => {
  await submitWithRefusedLine(150);

  await pressButton('Set all to 0');

  await waitFor(() => expect(screen.queryByText(ERROR_HINT)).not.toBeOnTheScreen());
});

it('offers Next on the last mounted line', () => {
  expect(screen.getAllByLabelText(/^Quantity of/).at(-1)).toHaveProp('returnKeyType', 'next');
});
