import { expect } from '@playwright/test';
import { getButton, getTextbox } from './controls';

/** Opens the app and submits the Sign-in screen, without waiting for the outcome. */
export async function submitSignIn(page, { account, password }) {
  await page.goto('/');
  await getTextbox(page, 'Account').fill(account);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs in through the Sign-in screen, and waits for Workbench. */
export async function signInUser(page, user) {
  await submitSignIn(page, user);
  await expect(page.getByRole('tab', { name: 'Workbench' })).toBeVisible();
}

/** Signs in, and waits until the server has accepted the page's push connection. */
export async function signInAndWaitForPush(page, user) {
  const socketReady = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/api/push'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await signInUser(page, user);
  await socketReady;
}
