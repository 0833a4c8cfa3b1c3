import { screen } from '@testing-library/react-native';
import {
  failField,
  fillField,
  mockApi,
  pressButton,
  renderWithProviders,
} from '../../../../dev/testing';
import { Route } from '../../../routes';

async function submitPasswords(repeatedPassword) {
  await renderWithProviders(Route.ChangePassword);
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await fillField('Repeat new password', repeatedPassword);
  await pressButton('Save password');
}

it('refuses a repeated password that differs', async () => {
  await submitPasswords('new passwork');

  expect(await screen.findByText("The passwords don't match.")).toBeVisible();
});

it('says when the current password is wrong', async () => {
  mockApi('post', '/auth/password', failField(422, 'currentPassword', 'wrongPassword'));

  await submitPasswords('new password');

  expect(await screen.findByText("This isn't your current password.")).toBeVisible();
});
