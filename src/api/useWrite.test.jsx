import { screen, waitFor } from '@testing-library/react-native';
import {
  dropConnection,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../dev/testing';
import { fillPartForm, PartForm, useCreatePart } from '../../dev/testing/samples';
import { Button } from '../design-system';
import { http } from './http';

/** Submits the form once against `answer`. Every later request succeeds. */
async function submitFailingForm(answer) {
  const requests = mockApi('post', '/parts', () => (requests.length === 1 ? answer() : {}));
  await renderWithProviders(<PartForm />);
  await fillPartForm();
  await pressButton('Submit');
  await screen.findByRole('button', { name: 'Dismiss' });
  return requests;
}

async function sendAgain(buttonName) {
  await pressButton(buttonName);
  await screen.findByText('Part saved');
}

it.each([
  ['Retry', 'a lost response', dropConnection],
  ['Submit', 'a lost response', dropConnection],
  ['Retry', 'a 503', failWith(503, 'unavailable')],
])('keeps the idempotency key for %s after %s', async (buttonName, _, answer) => {
  const requests = await submitFailingForm(answer);

  await sendAgain(buttonName);

  expect(requests[0].idempotencyKey).toBeTruthy();
  expect(requests[1].idempotencyKey).toBe(requests[0].idempotencyKey);
});

it('keeps the key for other values after a lost response', async () => {
  const requests = await submitFailingForm(dropConnection);
  await fillPartForm({ price: '90' });

  await sendAgain('Submit');

  expect(requests[1].idempotencyKey).toBe(requests[0].idempotencyKey);
});

it('keeps the key of a lost response through a later refusal', async () => {
  const [lostRequest] = await submitFailingForm(dropConnection);
  mockApi('post', '/parts', failWith(403, 'noPermission'));
  await pressButton('Submit');
  await screen.findByText('No permission');
  const requests = mockApi('post', '/parts', {});

  await sendAgain('Submit');

  expect(requests[0].idempotencyKey).toBe(lostRequest.idempotencyKey);
});

it('keeps the key after the server reports that an earlier attempt was saved', async () => {
  const requests = await submitFailingForm(failWith(409, 'idempotencyKeyReused'));

  await sendAgain('Submit');

  expect(requests[1].idempotencyKey).toBe(requests[0].idempotencyKey);
});

it('gives each record of a write without a form its own key', async () => {
  const requests = mockApi('post', '/parts', dropConnection);
  function PartButtons() {
    const write = useCreatePart();
    return ['Valve', 'Pump'].map((name) => (
      <Button key={name} label={name} write={write} onPress={() => write.send({ name })} />
    ));
  }
  await renderWithProviders(<PartButtons />);
  await pressButton('Valve');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Pump');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].idempotencyKey).not.toBe(requests[0].idempotencyKey);
});

it('sends nothing when the connection returns, until Retry is tapped', async () => {
  const requests = await submitFailingForm(dropConnection);
  await setConnected(false);

  await setConnected(true);
  await sendAgain('Retry');

  expect(requests).toHaveLength(2);
});

it('shows No permission, without Retry, for a 403', async () => {
  await submitFailingForm(failWith(403, 'noPermission'));

  expect(screen.getByText('No permission')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('withdraws Retry when the form is discarded', async () => {
  await submitFailingForm(dropConnection);

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('warns on leaving that a lost write may have been saved', async () => {
  await submitFailingForm(dropConnection);

  await pressButton('Back');

  expect(screen.getByText(/Your last attempt may have been saved/)).toBeVisible();
});

it('refuses a POST that has no idempotency key', () => {
  expect(() => http.post('/parts', {})).toThrow('options.idempotencyKey');
});
