import { screen, waitFor } from '@testing-library/react-native';
import {
  createDealer,
  createPage,
  createUser,
  failWith,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';
import { getToday, shiftDate } from '../../../utils';

const COUNTS = { total: 24, overdue: 2, nearLimit: 3, expiring: 4, inactive: 0, suspended: 0 };

async function renderList(dealers, options) {
  const requests = mockApi('get', '/dealers', createPage(dealers));
  mockApi('get', '/dealers/counts', COUNTS);
  await renderWithProviders(Route.DealerList, options);
  return requests;
}

it('shows the credit that a dealer has used', async () => {
  await renderList([createDealer()]);

  expect(await screen.findByText('¥200,000 of ¥500,000')).toBeVisible();
  expect(screen.getByText('40% used')).toBeVisible();
});

it.each([
  ['¥48,200 overdue', { overdue: '48200.00' }],
  ['¥0.40 overdue', { overdue: '0.40' }],
  ['Over limit', { isOverLimit: true }],
  ['1 line expires in 12 days', { expiryDates: [shiftDate(getToday(), 12)] }],
  ['2 lines expiring, the first today', { expiryDates: [getToday(), shiftDate(getToday(), 9)] }],
  ['Terms in review', { hasTermsInReview: true }],
  ['No credit yet', { creditLimit: '0.00', usedPercent: null }],
])('marks a card with "%s"', async (text, fields) => {
  await renderList([createDealer(fields)]);

  expect(await screen.findByText(text)).toBeVisible();
});

it('asks the server for the chosen filter', async () => {
  const requests = await renderList([createDealer()]);

  await pressControl('radio', 'Near limit 3');

  await waitFor(() => expect(requests.at(-1).query.filter).toBe('nearLimit'));
});

it('asks the server for the chosen sort', async () => {
  const requests = await renderList([createDealer()]);

  await pressButton('Sort by');
  await pressControl('radio', /Outstanding/);

  await waitFor(() => expect(requests.at(-1).query.sort).toBe('outstanding'));
});

it('lets a manager filter by owner', async () => {
  mockApi(
    'get',
    '/dealers/owners',
    createPage([{ id: 'user-3', name: 'Lin Yue', dealerCount: 2 }]),
  );
  const user = createUser({ permissions: ['dealer.read', 'dept.viewAll'] });
  const requests = await renderList([createDealer()], { user });

  await pressButton('Salesperson');
  await pressControl('radio', /Lin Yue/);

  await waitFor(() => expect(requests.at(-1).query.ownerId).toBe('user-3'));
});

it('has no owner filter for a salesperson', async () => {
  await renderList([createDealer()]);
  await screen.findByText('24 dealers');

  expect(screen.queryByRole('button', { name: 'Salesperson' })).toBeNull();
});

it('offers to create the first dealer', async () => {
  await renderList([]);

  expect(await screen.findByText('No records yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New dealer' })).toBeVisible();
});

it('shows the dealers when only the counts fail', async () => {
  mockApi('get', '/dealers', createPage([createDealer()]));
  mockApi('get', '/dealers/counts', failWith(500, 'internalError'));
  await renderWithProviders(Route.DealerList);

  expect(await screen.findByText('Huadong Electric Trading')).toBeVisible();
});
