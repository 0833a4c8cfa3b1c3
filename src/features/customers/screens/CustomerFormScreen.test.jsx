import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createDealerUser,
  failField,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function fillCustomerForm() {
  await fillField('Company name', 'Yongtai Packaging');
  await fillField('Tax ID', '９１330100-ma0000001f');
  await fillField('Region', 'Zhejiang');
}

it('sends the chosen review with the normalised tax ID', async () => {
  const requests = mockApi('post', '/customers', createCustomer());
  mockApi('get', '/customers/:id', createCustomer());
  await renderWithProviders(Route.CustomerForm);
  await fillCustomerForm();

  await pressControl('radio', /^Apply for customer/);
  await pressButton('Apply for customer');

  await screen.findByText('Sent for review');
  expect(requests[0].body).toMatchObject({
    taxId: '91330100MA0000001F',
    processType: 'customerApp',
  });
});

it('keeps the typed name when the tax ID is already registered', async () => {
  mockApi('post', '/customers', failField(409, 'taxId', 'customerAlreadyRegistered'));
  await renderWithProviders(Route.CustomerForm);
  await fillCustomerForm();

  await pressButton('Register customer');

  expect(await screen.findByText('Customer already registered')).toBeVisible();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Yongtai Packaging');
});

it('offers a dealer no customer review', async () => {
  await renderWithProviders(Route.CustomerForm, { user: createDealerUser() });

  await screen.findByRole('button', { name: 'Save' });
  expect(screen.queryByText('Register customer')).toBeNull();
});

it('locks the tax ID of a registered customer', async () => {
  mockApi('get', '/customers/:id', createCustomer({ isIdentityLocked: true }));

  await renderWithProviders(Route.CustomerForm, { params: { id: 'customer-1' } });

  expect(await screen.findByLabelText('Tax ID')).toBeDisabled();
});

it('reopens a request with its review chosen', async () => {
  mockApi('get', '/customers/:id', createCustomer({ state: 'rejected' }));
  const params = { id: 'customer-1', processType: 'customerApp' };

  await renderWithProviders(Route.CustomerForm, { params });

  expect(await screen.findByRole('radio', { name: /^Apply for customer/ })).toBeChecked();
});

it('says why a customer in review cannot be edited', async () => {
  mockApi('get', '/customers/:id', createCustomer({ isInReview: true }));

  await renderWithProviders(Route.CustomerForm, { params: { id: 'customer-1' } });

  expect(await screen.findByText(/has a review in progress/)).toBeVisible();
});
