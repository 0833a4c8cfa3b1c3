import { screen } from '@testing-library/react-native';
import {
  createDealerUser,
  createPage,
  mockApi,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

it("lists a dealer's authorisations with region and last day", async () => {
  const authorisation = {
    id: 'authorisation-1',
    productLineName: 'Servo systems',
    region: 'Shanghai',
    validTo: '2027-12-31',
    status: 'valid',
  };
  mockApi('get', '/authorisations', createPage([authorisation]));
  const params = { tab: 'authorisations' };
  await renderWithProviders(Route.MyInfo, { user: createDealerUser(), params });

  expect(await screen.findByText('Shanghai · Valid to 31 Dec 2027')).toBeVisible();
});
