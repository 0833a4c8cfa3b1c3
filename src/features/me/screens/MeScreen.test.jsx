import { screen, userEvent } from '@testing-library/react-native';
import {
  createUser,
  failWith,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { darkColors } from '../../../design-system/theme/tokens';
import { Route } from '../../../routes';

async function chooseOption(rowName, optionName) {
  await renderWithProviders(Route.Me);
  await pressButton(rowName);
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
}

async function submitPasswords(repeatedPassword) {
  await renderWithProviders(Route.ChangePassword);
  await userEvent.paste(await screen.findByLabelText('Current password'), 'old password');
  await userEvent.paste(screen.getByLabelText('New password'), 'new password');
  await userEvent.paste(screen.getByLabelText('Repeat new password'), repeatedPassword);
  await pressButton('Save password');
}

it('shows the saved profile on return', async () => {
  mockApi('patch', '/auth/me', ({ body }) => createUser(body));
  await renderWithProviders(Route.Me);
  await pressButton('Edit profile');

  await userEvent.paste(await screen.findByLabelText('Mobile'), '+86 139-0013-9000');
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

it('refuses a repeated password that differs', async () => {
  await submitPasswords('new passwork');

  expect(await screen.findByText("The passwords don't match.")).toBeVisible();
});

it('says when the current password is wrong', async () => {
  const fieldErrors = { currentPassword: { code: 'wrongPassword' } };
  mockApi('post', '/auth/password', failWith(422, 'wrongPassword', { fieldErrors }));

  await submitPasswords('new password');

  expect(await screen.findByText("This isn't your current password.")).toBeVisible();
});
