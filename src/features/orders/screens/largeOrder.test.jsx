import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  createOrder,
  createOrderLine,
  createOrderQuote,
  failWith,
  mockApi,
  pressButton,
  renderReorderForm,
  renderWithProviders,
} from '../../../../dev/testing';
import { renderedFieldNames } from '../../../../dev/testing/profiledQuantityField';
import { Route } from '../../../routes';

jest.mock('../../../design-system/form/QuantityField', () =>
  require('../../../../dev/testing/profiledQuantityField'),
);

const LINES = Array.from({ length: 200 }, (_, index) => createOrderLine(index + 1));

const waitForQuote = () => screen.findByRole('button', { name: 'Submit order', disabled: false });

async function renderLargeForm() {
  await renderReorderForm({ lines: LINES, quote: createOrderQuote({ lines: LINES }) });
  await waitForQuote();
}

async function typeThirdQuantity(text) {
  renderedFieldNames.clear();
  await fireEvent.changeText(screen.getByLabelText('Drive 3 quantity'), text);
}

async function renderLargeOrder() {
  mockApi('get', '/orders/order-1', createOrder({ lines: LINES }));
  await renderWithProviders(Route.OrderDetail, { params: { id: 'order-1' } });
  await screen.findByText('Drive 1');
}

afterEach(() => jest.restoreAllMocks());

it('mounts only the first lines of the form', async () => {
  await renderLargeForm();

  expect(screen.getAllByLabelText(/^Drive \d+ quantity$/).length).toBeLessThan(30);
});

it('renders one line for a keystroke and its quote', async () => {
  await renderLargeForm();
  const lines = LINES.with(2, createOrderLine(3, { qty: 11, amount: '1100.00' }));
  mockApi('post', '/orders/quote', createOrderQuote({ lines }));

  await typeThirdQuantity('11');
  await screen.findByText('¥1,100.00');

  expect([...renderedFieldNames]).toEqual(['lines.2.qty']);
});

it('renders one line for a keystroke that is validated after a failed submit', async () => {
  await renderLargeForm();
  mockApi('post', '/orders', failWith(409, 'dealerSuspended'));
  await pressButton('Submit order');
  await screen.findByText('This dealer is suspended.');

  await typeThirdQuantity('1.5');
  await screen.findByText('Enter a whole number.');

  expect([...renderedFieldNames]).toEqual(['lines.2.qty']);
});

it('scrolls to an invalid line that is not mounted', async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
  await renderReorderForm({ lines: LINES.with(150, createOrderLine(151, { qty: '' })) });

  await pressButton('Submit order');

  await waitFor(() =>
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 150 })),
  );
});

it('mounts the first 20 lines of the detail', async () => {
  await renderLargeOrder();

  expect(screen.getAllByText(/^Drive \d+$/)).toHaveLength(20);
});

it('shows every line of the detail on request', async () => {
  await renderLargeOrder();

  await pressButton('Show all 200');

  expect(screen.getByText('Drive 200')).toBeVisible();
});
