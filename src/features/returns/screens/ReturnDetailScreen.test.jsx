import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import {
  createReturn,
  createTrack,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const PHOTO_PATH = '/returns/photos/photo-1';

const answerWithJpeg = () =>
  new HttpResponse(new Uint8Array([0xff, 0xd8, 0xff]), {
    headers: { 'Content-Type': 'image/jpeg' },
  });

async function renderReturn(fields) {
  mockApi('get', '/returns/:id', createReturn(fields));
  await renderWithProviders(Route.ReturnDetail, { params: { id: 'return-1' } });
  await screen.findByText('After-sales track');
}

it('shows the steps that an approved return still has to take', async () => {
  await renderReturn({ state: 'approved', track: createTrack('submitted', 'approved') });

  expect(screen.getByText('Waiting for the goods')).toBeVisible();
  expect(screen.getByText('Credit to the account')).toBeVisible();
});

it('promises no credit for a rejected return', async () => {
  await renderReturn({ state: 'rejected', track: createTrack('submitted', 'rejected') });

  expect(screen.getByText('Not credited')).toBeVisible();
  expect(screen.queryByText('Credit to the account')).toBeNull();
});

it('says how many arrived when it was fewer than approved', async () => {
  await renderReturn({
    state: 'credited',
    receivedQty: 4,
    track: createTrack('received', 'credited'),
  });

  expect(screen.getByText('4 of 6 received')).toBeVisible();
});

it('has no link to a review that is withheld from the user', async () => {
  await renderReturn({ processId: null });

  expect(screen.queryByText('View review')).toBeNull();
});

it('refuses to receive more than was approved', async () => {
  await renderReturn({ state: 'approved', allowedActions: ['receive'] });

  await pressButton('Receive goods');
  await fireEvent.changeText(screen.getByLabelText('Quantity received'), '7');
  await pressButton('Receive and credit');

  expect(await screen.findByText('Enter 6 or less.')).toBeVisible();
});

it('enlarges the photo from memory, not from an address that the phone would cache', async () => {
  mockApi('get', PHOTO_PATH, answerWithJpeg);
  await renderReturn({ photoPath: PHOTO_PATH });

  await pressButton('Enlarge photo');

  expect(screen.getByLabelText('Photo of the returned goods')).toHaveProp('source', {
    uri: 'data:image/jpeg;base64,/9j/',
  });
});

it('loads the photo on Retry after a failure', async () => {
  mockApi('get', PHOTO_PATH, failWith(500, 'internalError'));
  await renderReturn({ photoPath: PHOTO_PATH });
  await screen.findByText("Couldn't load the photo.");

  mockApi('get', PHOTO_PATH, answerWithJpeg);
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Enlarge photo' })).toBeVisible();
});
