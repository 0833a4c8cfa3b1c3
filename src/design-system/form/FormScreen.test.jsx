import { screen } from '@testing-library/react-native';
import {
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../dev/testing';
import { fillPartForm, PartForm } from '../../../dev/testing/samples';

async function renderFilledForm(values) {
  await renderWithProviders(<PartForm />);
  await fillPartForm(values);
}

const refuseField = (name) =>
  failWith(422, 'invalidInput', {
    fieldErrors: { [name]: { code: 'tooLong', params: { max: 3 } } },
  });

it('sends normalized values', async () => {
  const requests = mockApi('post', '/parts', {});
  await renderFilledForm({ name: ' Valve ', price: '１２。５' });

  await pressButton('Submit');
  await screen.findByText('Part saved');

  expect(requests[0].body).toEqual({ name: 'Valve', price: '12.50' });
});

it.each([
  ['', 'This is required.'],
  ['1,2', 'The comma is unclear. Use a point for decimals.'],
  ['1.005', 'Use at most 2 decimal places.'],
  ['0', 'Enter 0.01 or more.'],
  ['10000000000', 'Enter 9,999,999,999.99 or less.'],
])('explains what is wrong with the price %j', async (price, message) => {
  await renderFilledForm({ price });

  await pressButton('Submit');

  expect(await screen.findByText(message)).toBeVisible();
});

it("shows the server's error beside its field and keeps the text", async () => {
  mockApi('post', '/parts', refuseField('name'));
  await renderFilledForm();

  await pressButton('Submit');

  expect(await screen.findByText('Use at most 3 characters.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Valve');
});

it('shows in a toast the error of a field that is not on screen', async () => {
  mockApi('post', '/parts', refuseField('note'));
  await renderFilledForm();

  await pressButton('Submit');

  expect(await screen.findByText('Use at most 3 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
});

it('disables Submit when offline', async () => {
  await renderFilledForm();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('keeps the changes when the user stays after being asked', async () => {
  await renderFilledForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Valve');
});

it('leaves when the changes are discarded', async () => {
  await renderFilledForm();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Hello, Chen Wei')).toBeVisible();
});

it('leaves without asking after a save', async () => {
  mockApi('post', '/parts', {});
  await renderFilledForm();

  await pressButton('Submit');

  expect(await screen.findByText('Hello, Chen Wei')).toBeVisible();
});
