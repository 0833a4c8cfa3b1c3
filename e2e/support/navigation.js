import { expect } from '@playwright/test';

import { getButton } from './controls';

/** A push banner covers the header for some seconds, so each is dismissed before the next tap. */
export function dismissPushBanners(page) {
  const banner = page.getByRole('alert', { name: 'New message' });
  // The banner may hide by itself meanwhile, so this does not wait for its button.
  const dismissBanner = () =>
    getButton(banner, 'Dismiss').evaluateAll((buttons) => buttons[0]?.click());
  return page.addLocatorHandler(banner, dismissBanner, { noWaitAfter: true });
}

/** Goes back through the open screens, and opens the bottom tab whose name starts with `name`. */
export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name: new RegExp(`^${name}`) });
  const backButton = getButton(page, 'Back');
  await expect(tab.or(backButton).first()).toBeVisible();
  while (await backButton.isVisible()) {
    await backButton.click();
  }
  await tab.click();
}

/** From any screen, opens the Workbench tile called `label`, whatever count follows it. */
export async function openTile(page, label) {
  await openTab(page, 'Workbench');
  await getButton(page, new RegExp(`^${label}(, \\d+)?$`)).click();
}

/** From any screen, opens the list behind `tileLabel` and then the row that holds `rowText`. */
export async function openListRow(page, tileLabel, rowText) {
  await openTile(page, tileLabel);
  await page.getByRole('button', { name: rowText }).click();
}

/** From any screen, opens the newest message that matches `title`. */
export async function openMessage(page, title) {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: title }).first().click();
}
