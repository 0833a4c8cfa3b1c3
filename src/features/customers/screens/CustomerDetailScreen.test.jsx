import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
  setConnected,
} from '../../../../dev/testing';
import { createCustomer, createRegistration } from '../../../../dev/testing/customers';
import { Route } from '../../../routes';

function renderDetail(customer, options) {
  mockApi('get', '/customers/:id', customer);
  return renderWithProviders(Route.CustomerDetail, { params: { id: customer.id }, ...options });
}

async function fillCustomerForm() {
  await userEvent.paste(await screen.findByLabelText('Company name'), 'Yongtai Packaging');
  await userEvent.paste(screen.getByLabelText('Tax ID'), '９１330100-ma0000001f');
  await userEvent.paste(screen.getByLabelText('Region'), 'Zhejiang');
}

describe('the list', () => {
  it('filters by state on the server', async () => {
    const requests = mockApi('get', '/customers', createPage([createCustomer()]));
    await renderWithProviders(Route.CustomerList);

    await userEvent.press(await screen.findByRole('radio', { name: 'Rejected' }));

    await waitFor(() => expect(requests.at(-1).query.state).toBe('rejected'));
  });

  it('shows a second-tier customer as in review while its first product is', async () => {
    const customer = createCustomer({ dealerId: 'dealer-1', pendingRegistrationCount: 1 });
    mockApi('get', '/customers', createPage([customer]));

    await renderWithProviders(Route.CustomerList, { user: createDealerUser() });

    expect(await screen.findByRole('button', { name: /Yongtai.*In review/ })).toBeVisible();
  });

  it('offers a dealer with no customers to add one', async () => {
    mockApi('get', '/customers', createPage([]));

    await renderWithProviders(Route.CustomerList, { user: createDealerUser() });

    expect(await screen.findByText('No records yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add customer' })).toBeEnabled();
  });

  it("does not let staff add to a dealer's customers", async () => {
    mockApi('get', '/customers', createPage([]));

    await renderWithProviders(Route.CustomerList, { params: { dealerId: 'dealer-1' } });

    await screen.findByText('No records yet');
    expect(screen.queryByRole('button', { name: 'Add customer' })).toBeNull();
  });
});

describe('the form', () => {
  it('sends the chosen review with the normalised tax ID', async () => {
    const requests = mockApi('post', '/customers', createCustomer());
    mockApi('get', '/customers/:id', createCustomer());
    await renderWithProviders(Route.CustomerForm);
    await fillCustomerForm();

    await userEvent.press(screen.getByRole('radio', { name: /^Apply for customer/ }));
    await pressButton('Apply for customer');

    await screen.findByText('Sent for review');
    expect(requests[0].body).toMatchObject({
      taxId: '91330100MA0000001F',
      processType: 'customerApp',
    });
  });

  it('keeps the typed name when the tax ID is already registered', async () => {
    const code = 'customerAlreadyRegistered';
    mockApi('post', '/customers', failWith(409, code, { fieldErrors: { taxId: { code } } }));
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
});

describe('the detail', () => {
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
});
