import { screen } from '@testing-library/react-native';
import {
  createAuthorisation,
  createPage,
  mockApi,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

it('disables a line that is already authorised', async () => {
  const lines = [
    { id: 'line-1', name: 'Servo systems', productCount: 6 },
    { id: 'line-2', name: 'Sensors', productCount: 3 },
  ];
  mockApi('get', '/dealers/dealer-1', { id: 'dealer-1', name: 'Huadong', region: 'Shanghai' });
  mockApi('get', '/authorisations', createPage([createAuthorisation()]));
  mockApi('get', '/product-lines', createPage(lines));
  await renderWithProviders(Route.AuthorisationForm, { params: { dealerId: 'dealer-1' } });

  expect(await screen.findByRole('checkbox', { name: /Servo systems/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /Sensors/ })).toBeEnabled();
});
