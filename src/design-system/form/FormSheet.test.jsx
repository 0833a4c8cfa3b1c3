import { screen } from '@testing-library/react-native';
import {
  dropConnection,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../dev/testing';
import { useCreatePart } from '../../../dev/testing/samples';
import { Button, ReasonSheet, useSheet } from '..';

function RetireParts() {
  const sheet = useSheet();
  const write = useCreatePart({ successMessage: 'Retired' });
  return (
    <>
      <Button label="Retire valve" onPress={() => sheet.open('valve')} />
      <Button label="Retire pump" onPress={() => sheet.open('pump')} />
      <ReasonSheet sheet={sheet} title="Retire" write={write} />
    </>
  );
}

async function typeReason(reason) {
  await renderWithProviders(<RetireParts />);
  await pressButton('Retire valve');
  await fillField('Reason', reason);
}

it.each([
  ['  ', 'This is required.'],
  [' x ', 'Enter at least 2 characters.'],
])('refuses the reason %j', async (reason, message) => {
  await typeReason(reason);

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeVisible();
});

it('sends the trimmed reason and closes', async () => {
  const requests = mockApi('post', '/parts', {});
  await typeReason(' Worn out ');

  await pressButton('Save');
  await screen.findByText('Retired');

  expect(requests[0].body).toEqual({ reason: 'Worn out' });
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

it('keeps the text when it is closed and opened again', async () => {
  await typeReason('Worn out');

  await pressButton('Close');
  await pressButton('Retire valve');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Worn out');
});

it('starts empty for another record', async () => {
  await typeReason('Worn out');

  await pressButton('Close');
  await pressButton('Retire pump');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});

it('takes a new idempotency key for another record after a lost response', async () => {
  const lostRequests = mockApi('post', '/parts', dropConnection);
  await typeReason('Worn out');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });
  await pressButton('Close');
  const requests = mockApi('post', '/parts', {});

  await pressButton('Retire pump');
  await fillField('Reason', 'Cracked');
  await pressButton('Save');

  await screen.findByText('Retired');
  expect(requests[0].idempotencyKey).not.toBe(lostRequests[0].idempotencyKey);
});
