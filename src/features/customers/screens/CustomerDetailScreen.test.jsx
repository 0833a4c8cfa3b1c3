import { screen } from '@testing-library/react-native';
import {
  createCustomer,
  createRegistration,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

function renderDetail(customer, options) {
  mockApi('get', '/customers/:id', customer);
  return renderWithProviders(Route.CustomerDetail, { params: { id: customer.id }, ...options });
}

it("lists each product's project and yearly quantity", async () => {
  await renderDetail(createCustomer({ registrations: [createRegistration()] }));

  expect(await screen.findByText('Carton sealer · 1,200 pcs/year')).toBeVisible();
});

it('shows why the customer was rejected', async () => {
  const review = {
    id: 'process-1',
    type: 'customerReg',
    state: 'rejected',
    summary: {},
    createdAt: '2027-01-05T02:00:00Z',
    currentReviewerName: 'Zhang Min',
    rejectionComment: 'Name their buyer first.',
  };

  await renderDetail(createCustomer({ processId: review.id, reviews: [review] }));

  expect(await screen.findByText('Name their buyer first.')).toBeVisible();
});

it('offers only the requests that the server allows', async () => {
  await renderDetail(createCustomer({ state: 'applied', allowedActions: ['register'] }));

  await screen.findByRole('button', { name: 'Register customer' });
  expect(screen.queryByRole('button', { name: 'Apply for customer' })).toBeNull();
});

it('disables Register customer when offline', async () => {
  await renderDetail(createCustomer());
  const button = await screen.findByRole('button', { name: 'Register customer' });

  await setConnected(false);

  expect(button).toBeDisabled();
});

it('says why a customer with a pending review cannot be deleted', async () => {
  mockApi('delete', '/customers/:id', failWith(409, 'customerInReview'));
  await renderDetail(createCustomer());

  await pressButton('More actions');
  await pressButton('Delete customer');
  await pressButton('Delete');

  expect(await screen.findByText(/has a review in progress/)).toBeVisible();
});
