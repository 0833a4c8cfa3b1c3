import { screen } from '@testing-library/react-native';
import {
  createUser,
  fillField,
  mockApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../../../dev/testing';
import { darkColors } from '../../../design-system/theme/tokens';
import { Route } from '../../../routes';

async function chooseOption(rowName, optionName) {
  await renderWithProviders(Route.Me);
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

it('shows the saved profile on return', async () => {
  mockApi('patch', '/auth/me', ({ body }) => createUser(body));
  await renderWithProviders(Route.Me);
  await pressButton('Edit profile');

  await fillField('Mobile', '+86 139-0013-9000');
  await pressButton('Save');

  expect(await screen.findByText('13900139000')).toBeVisible();
});

it('changes the language', async () => {
  await chooseOption(/Language/, '中文');

  expect(await screen.findByText('编辑资料')).toBeVisible();
});

it('changes the appearance', async () => {
  await chooseOption(/Appearance/, 'Dark');

  expect(screen.getByText('Chen Wei')).toHaveStyle({ color: darkColors.text });
});
