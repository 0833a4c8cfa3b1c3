import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createDealerUser,
  createPage,
  createRegistration,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const renderAsDealer = (route, params) =>
  renderWithProviders(route, { params, user: createDealerUser() });

function mockOfferedProduct() {
  const product = { id: 'product-1', name: 'Servo drive 750 W', unit: 'pcs', unitPrice: '1880.00' };
  mockApi('get', '/dealers/dealer-1/products', createPage([product]));
}

it('says to register a product first when no secondary registration is possible', async () => {
  mockApi('get', '/product-registrations', createPage([]));

  await renderAsDealer(Route.RegistrationForm, { kind: 'secondary' });

  expect(await screen.findByText('Register a product first')).toBeVisible();
});

it('says to add a customer first when there is none', async () => {
  mockApi('get', '/customers', createPage([]));

  await renderAsDealer(Route.RegistrationForm, { kind: 'first' });

  expect(await screen.findByText('Add a customer first')).toBeVisible();
});

it('saves a draft for the customer that it was opened from', async () => {
  mockOfferedProduct();
  mockApi('get', '/customers/:id', createCustomer());
  const requests = mockApi('post', '/product-registrations', createRegistration());
  await renderAsDealer(Route.RegistrationForm, { kind: 'first', customerId: 'customer-1' });
  await screen.findByText('Servo drive 750 W');
  await fillField('Project name', 'Carton sealer');
  await fillField('Expected quantity per year', '1,200');

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(requests[0].body).toMatchObject({
    customerId: 'customer-1',
    productId: 'product-1',
    qtyPerYear: 1200,
    isDraft: true,
  });
});

it('takes the customer, product and project of a secondary registration from its predecessor', async () => {
  const predecessor = createRegistration({ state: 'registered' });
  mockApi('get', '/product-registrations/:id', predecessor);
  mockApi('get', '/product-registrations', createPage([predecessor]));
  mockApi('get', '/customers/:id', createCustomer());
  const requests = mockApi('post', '/product-registrations', createRegistration());
  const params = { kind: 'secondary', customerId: 'customer-1', predecessorId: predecessor.id };
  await renderAsDealer(Route.RegistrationForm, params);
  await fillField('Expected quantity per year', '2000');

  await pressButton('Submit for review');

  await screen.findByText('Sent for review');
  expect(requests[0].body).toMatchObject({
    kind: 'secondary',
    customerId: 'customer-1',
    productId: 'product-1',
    projectName: 'Carton sealer',
  });
});

it("shows the reviewer's comment while a rejected registration is edited", async () => {
  mockOfferedProduct();
  const registration = createRegistration({ state: 'rejected', rejectionComment: 'Too few.' });
  mockApi('get', '/product-registrations/:id', registration);

  await renderAsDealer(Route.RegistrationForm, { kind: 'first', id: registration.id });

  expect(await screen.findByText('Too few.')).toBeVisible();
});
