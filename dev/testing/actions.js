import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the enabled button called `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function submitSignIn(account, password) {
  await userEvent.paste(await screen.findByLabelText('Account'), account);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}
