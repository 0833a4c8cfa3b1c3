import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createCredit,
  createDealer,
  createDealerUser,
  createUser,
  failWith,
  fillField,
  mockApi,
  mockDealer,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const renderDetail = (options) =>
  renderWithProviders(Route.DealerDetail, { params: { id: 'dealer-1' }, ...options });

it('leads with the available credit', async () => {
  mockDealer();
  await renderDetail();

  expect(await screen.findByText('¥300,000.00')).toBeVisible();
  expect(screen.getByText('45-day terms')).toBeVisible();
});

it('shows the ageing of what is overdue', async () => {
  const ageing = [{ fromDays: 91, toDays: null, amount: '700.00' }];
  mockDealer({ credit: createCredit({ overdue: '700.00', overdueDays: 95 }) }, { ageing });
  await renderDetail();

  expect(await screen.findByText('Over 90 days')).toBeVisible();
});

it('shows the figures of the month whose bar is pressed', async () => {
  const months = [
    { month: '2026-12', total: '900.00', orderCount: 2 },
    { month: '2027-01', total: '100.00', orderCount: 1 },
  ];
  mockDealer({}, { sales: { total: '1000.00', orderCount: 3, months, topProducts: [] } });
  await renderDetail();

  await pressControl('radio', /December 2026/);

  expect(screen.getByText('Orders in December 2026')).toBeVisible();
  expect(screen.getByText('¥900')).toBeVisible();
});

it('lists what stops a new dealer from ordering', async () => {
  mockDealer({ hasAuthorisation: false, creditLimit: '0.00' }, { users: { total: 0, items: [] } });
  await renderDetail();

  expect(await screen.findByText('Nobody can sign in yet')).toBeVisible();
  expect(screen.getByText('No product line authorised')).toBeVisible();
  expect(screen.getByText('No credit yet')).toBeVisible();
});

it('calls the contact', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  mockDealer();
  await renderDetail();

  await pressButton('Call');

  expect(openURL).toHaveBeenCalledWith('tel:13800138006');
});

it('gives the number when the device cannot call', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity handles tel:'));
  mockDealer();
  await renderDetail();

  await pressButton('Call');

  expect(await screen.findByText(/The number is 13800138006/)).toBeOnTheScreen();
});

it('has no Products or Prices tab without price.read', async () => {
  mockDealer({ allowedActions: [] });
  await renderDetail({ user: createUser({ permissions: ['dealer.read', 'order.read'] }) });

  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: /Products|Prices/ })).toBeNull();
});

it('suspends with a reason', async () => {
  mockDealer();
  const requests = mockApi('post', '/dealers/dealer-1/suspend', createDealer());
  await renderDetail();

  await pressButton('More actions');
  await pressButton('Suspend dealer');
  await fillField('Reason', 'Unpaid invoices');
  await pressButton('Suspend');
  await screen.findByText('Dealer suspended');

  expect(requests[0].body).toEqual({ reason: 'Unpaid invoices' });
});

it('says why a dealer is suspended', async () => {
  mockDealer({ isSuspended: true, suspensionReason: 'Changing hands' });
  await renderDetail();

  expect(await screen.findByText('Changing hands')).toBeVisible();
});

it('offers to resume a suspended dealer', async () => {
  mockDealer({ isSuspended: true, allowedActions: ['resume'] });
  await renderDetail();

  expect(await screen.findByRole('button', { name: 'Resume dealer' })).toBeVisible();
});

it('says that a dealer out of scope was not found', async () => {
  mockApi('get', '/dealers/dealer-1', failWith(404, 'notFound'));
  mockApi('get', '/dealers/dealer-1/overview', failWith(404, 'notFound'));
  await renderDetail();

  expect(await screen.findByText('Not found')).toBeVisible();
});

it("opens My info, without an Activity tab, for the dealer's own user", async () => {
  mockDealer({ allowedActions: [] });
  await renderDetail({ user: createDealerUser() });

  expect(await screen.findByRole('button', { name: 'Call Chen Wei' })).toBeVisible();
  expect(screen.queryByRole('tab', { name: 'Activity' })).toBeNull();
});
