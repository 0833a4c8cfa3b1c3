import { screen } from '@testing-library/react-native';
import {
  createDealer,
  createUser,
  failField,
  fillField,
  mockApi,
  mockDealer,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function fillRequiredFields() {
  await fillField('Company name', 'Wuxi Drives');
  await fillField('Tax ID', '９１330100-ma0000001f');
  await fillField('Region', 'Jiangsu');
}

it("creates a salesperson's dealer without terms or blank addresses", async () => {
  mockDealer();
  const requests = mockApi('post', '/dealers', createDealer());
  await renderWithProviders(Route.DealerForm);

  await fillRequiredFields();
  await pressButton('Create dealer');
  await screen.findByText('Available credit');

  expect(requests[0].body).toEqual({
    name: 'Wuxi Drives',
    taxId: '91330100MA0000001F',
    region: 'Jiangsu',
    contactName: '',
    contactPhone: '',
    addresses: [],
    ownerId: 'user-1',
  });
});

it('lets head office enter first terms and a prepayment', async () => {
  mockDealer();
  const requests = mockApi('post', '/dealers', createDealer());
  await renderWithProviders(Route.DealerForm, { user: createUser({ side: 'admin' }) });

  await fillRequiredFields();
  await screen.findByRole('button', { name: 'Salesperson, Lin Yue' });
  await fillField('Credit limit', '80,000');
  await fillField('Opening balance', '-1,200.5');
  await pressButton('Create dealer');
  await screen.findByText('Available credit');

  expect(requests[0].body).toMatchObject({ creditLimit: '80000.00', openingBalance: '-1200.50' });
});

it('shows a taken tax ID beside its field', async () => {
  mockApi('post', '/dealers', failField(409, 'taxId', 'dealerAlreadyExists'));
  await renderWithProviders(Route.DealerForm);

  await fillRequiredFields();
  await pressButton('Create dealer');

  expect(await screen.findByRole('alert', { name: /tax ID already exists/ })).toBeVisible();
});

it('sends only what was edited', async () => {
  mockDealer({ addresses: ['Depot 1', 'Depot 2'] });
  const requests = mockApi('patch', '/dealers/dealer-1', createDealer());
  await renderWithProviders(Route.DealerForm, { params: { id: 'dealer-1' } });

  await pressButton('Remove Address 1');
  await pressButton('Add address');
  await fillField('Address 2', 'Depot 3');
  await pressButton('Save');
  await screen.findByText('Changes saved');

  expect(requests[0].body).toEqual({ addresses: ['Depot 2', 'Depot 3'] });
});
