import { screen, waitFor } from '@testing-library/react-native';
import * as yup from 'yup';
import {
  createPage,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../dev/testing';
import { partSource, useCreatePart } from '../../../dev/testing/samples';
import {
  DateField,
  FormScreen,
  PickerField,
  QuantityField,
  RecordField,
  useValidatedForm,
} from '..';

const PARTS = [
  { id: 'p1', name: 'Valve' },
  { id: 'p2', name: 'Pump' },
];

function SingleFieldForm({ defaultValue = null, children }) {
  const form = useValidatedForm(yup.object(), { value: defaultValue });
  return (
    <FormScreen title="Form" form={form} write={useCreatePart()}>
      {children}
    </FormScreen>
  );
}

const renderField = (field, defaultValue) =>
  renderWithProviders(<SingleFieldForm defaultValue={defaultValue}>{field}</SingleFieldForm>);

async function submitValue() {
  const requests = mockApi('post', '/parts', {});
  await pressButton('Submit');
  await waitFor(() => expect(requests).toHaveLength(1));
  return requests[0].body.value;
}

it('steps a quantity from what was typed', async () => {
  await renderField(<QuantityField name="value" label="Qty" />, '１,２００');

  await pressButton('Increase Qty');

  expect(screen.getByLabelText('Qty')).toHaveDisplayValue('1201');
});

it('does not step a quantity past its maximum', async () => {
  await renderField(<QuantityField name="value" label="Qty" max={6} />, 6);

  expect(await screen.findByRole('button', { name: 'Increase Qty' })).toBeDisabled();
});

it('opens an empty date on the earliest one allowed', async () => {
  await renderField(<DateField name="value" label="Valid to" minimumDate="2150-03-01" />);

  await pressButton('Valid to');
  await pressButton('Done');

  expect(await submitValue()).toBe('2150-03-01');
});

it('preselects a sole option', async () => {
  const options = [{ value: 'sales', label: 'Sales' }];

  await renderField(<PickerField name="value" label="Side" options={options} />);

  expect(await submitValue()).toBe('sales');
});

it('preselects a sole record', async () => {
  mockApi('get', '/parts', createPage([PARTS[0]]));

  await renderField(<RecordField name="value" label="Part" source={partSource} />);

  await screen.findByRole('button', { name: 'Part, Valve' });
  expect(await submitValue()).toBe('p1');
});

it('picks a record that only a search finds', async () => {
  const gasket = { id: 'p3', name: 'Gasket' };
  mockApi('get', '/parts', ({ query }) => createPage(query.search ? [gasket] : PARTS));
  await renderField(<RecordField name="value" label="Part" source={partSource} />);

  await pressButton('Part');
  await fillField('Search', 'gas');
  await pressControl('radio', 'Gasket');

  expect(screen.getByRole('button', { name: 'Part, Gasket' })).toBeVisible();
});

it('toggles records in a multiple choice', async () => {
  mockApi('get', '/parts', createPage(PARTS));
  await renderField(<RecordField name="value" label="Parts" source={partSource} isMultiple />, [
    'p1',
  ]);

  await pressButton(/^Parts/);
  await pressControl('checkbox', 'Pump');
  await pressControl('checkbox', 'Valve');
  await pressButton('Done');

  expect(await submitValue()).toEqual(['p2']);
});
