import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderFinanceForm,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function fillAdjustment() {
  await renderFinanceForm(Route.AdjustmentForm);
  await fillField('Amount', '80');
  await fillField('Reason', 'Freight');
}

it.each([
  ['Dealer owes less', '-80.00'],
  ['Dealer owes more', '80.00'],
])('sends "%s" as %s', async (direction, expectedAmount) => {
  const requests = mockApi('post', '/adjustments', {});
  await fillAdjustment();

  await pressControl('radio', direction);
  await pressButton('Post adjustment');

  await waitFor(() => expect(requests[0].body.amount).toBe(expectedAmount));
});

it('does not assume a direction', async () => {
  await fillAdjustment();

  await pressButton('Post adjustment');

  expect(await screen.findByText('This is required.')).toBeVisible();
});
