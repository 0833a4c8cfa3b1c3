import { screen } from '@testing-library/react-native';
import { createContract, createPage, mockApi, renderWithProviders } from '../../../../dev/testing';
import { Route } from '../../../routes';

it('flags a contract whose amount differs from its orders in the list', async () => {
  mockApi('get', '/contracts', createPage([createContract({ difference: '-400.00' })]));

  await renderWithProviders(Route.ContractList);

  expect(await screen.findByText('¥400.00 less than the orders')).toBeVisible();
});
