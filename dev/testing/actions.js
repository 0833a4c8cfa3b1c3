import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);

/** Waits for the input called `label`, and replaces its text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function submitSignIn(account, password) {
  await fillField('Account', account);
  await fillField('Password', password);
  await pressButton('Sign in');
}
