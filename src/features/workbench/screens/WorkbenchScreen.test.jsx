import { screen } from '@testing-library/react-native';
import {
  createDealerUser,
  createUser,
  createWorkbench,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Text } from '../../../design-system';
import { Route } from '../../../routes';

const CREDIT = {
  creditLimit: '500000.00',
  outstanding: '462400.00',
  available: '37600.00',
  overdue: '0.00',
  termDays: 45,
  isSuspended: false,
};
const ORDER = {
  id: 'order-1',
  no: 'SO-1',
  status: 'confirmed',
  total: '3000.00',
  firstProductName: 'Valve',
  lineCount: 3,
  createdAt: '2027-01-04T02:00:00Z',
};

const ParamsScreen = ({ route }) => <Text>{JSON.stringify(route.params)}</Text>;
const screens = {
  [Route.OrderList]: ParamsScreen,
  [Route.OrderForm]: ParamsScreen,
  [Route.UserList]: ParamsScreen,
};

function renderWorkbench(fields, user) {
  mockApi('get', '/workbench', createWorkbench(fields));
  return renderWithProviders(Route.Workbench, { user, screens });
}

it("leads with the month's orders for staff", async () => {
  await renderWorkbench({ orderTotal: '1284600.00' });

  expect(await screen.findByText('¥1,284,600')).toBeVisible();
});

it('leads with the exact available credit for a dealer', async () => {
  await renderWorkbench({ credit: CREDIT }, createDealerUser());

  expect(await screen.findByText('¥37,600.00')).toBeVisible();
});

it('shows only the tiles that the user may open', async () => {
  await renderWorkbench({}, createUser({ permissions: ['order.read'] }));

  expect(await screen.findByRole('button', { name: 'Orders' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Users' })).toBeNull();
});

it('puts a count on its tile', async () => {
  await renderWorkbench({ badges: { orders: 3 } });

  expect(await screen.findByRole('button', { name: 'Orders, 3' })).toBeVisible();
});

it('keeps the tiles when the summary fails to load', async () => {
  mockApi('get', '/workbench', failWith(500, 'internalError'));
  await renderWithProviders(Route.Workbench, { screens });

  await screen.findByText("Couldn't load this");

  expect(screen.getByRole('button', { name: 'Orders' })).toBeVisible();
});

it('opens the order form for a reorder in one tap', async () => {
  await renderWorkbench({ credit: CREDIT, recentOrders: [ORDER] }, createDealerUser());

  await pressButton('Reorder SO-1');

  expect(await screen.findByText('{"reorderId":"order-1"}')).toBeVisible();
});

it('offers no reorder to a suspended dealer', async () => {
  const credit = { ...CREDIT, isSuspended: true };
  await renderWorkbench({ credit, recentOrders: [ORDER] }, createDealerUser());

  await screen.findByText('Ordering is suspended');

  expect(screen.queryByRole('button', { name: 'Reorder SO-1' })).toBeNull();
});

it('shows how far the set-up has come', async () => {
  await renderWorkbench({
    setupSteps: [
      { step: 'roles', isDone: true },
      { step: 'users', isDone: false },
    ],
  });

  expect(await screen.findByText('1 of 2 done')).toBeVisible();
});
