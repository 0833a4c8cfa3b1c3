import { screen } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  createRegistration,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

const renderAsDealer = (route, params) =>
  renderWithProviders(route, { params, user: createDealerUser() });

it('marks a registration whose quantity was replaced', async () => {
  const registration = createRegistration({ state: 'registered', isSuperseded: true });
  mockApi('get', '/product-registrations', createPage([registration]));

  await renderAsDealer(Route.RegistrationList, { kind: 'first' });

  expect(await screen.findByText('Replaced')).toBeVisible();
});

it('deletes a draft after asking', async () => {
  mockApi('get', '/product-registrations', createPage([createRegistration()]));
  const requests = mockApi('delete', '/product-registrations/:id');
  await renderAsDealer(Route.RegistrationList, { kind: 'first' });

  await pressButton(/Servo drive 750 W/);
  await pressButton('Delete registration');
  await pressButton('Delete');

  await screen.findByText('Registration deleted');
  expect(requests[0].params.id).toBe('registration-1');
});
