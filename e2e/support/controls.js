import { expect } from '@playwright/test';

// A `scope` is a page or a locator. A string `name` must match in full.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** The screens under the open one stay in the page, so text is matched among visible elements. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** From Workbench, opens the newest pending review whose row matches `name`. */
export async function openPendingReview(page, name) {
  await page.getByRole('button', { name: /waiting for you/ }).click();
  await page.getByRole('button', { name }).first().click();
}

export async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Types into a search field and waits for the results, which replace the rows in view. */
export async function searchList(searchField, text) {
  const isSearch = (response) => new URL(response.url()).searchParams.get('search') === text;
  await Promise.all([searchField.page().waitForResponse(isSearch), searchField.fill(text)]);
}

/** Like `check()`, but waits: a sheet renders through a portal, a moment after the click. */
export async function tickCheckbox(scope, name) {
  const checkbox = scope.getByRole('checkbox', { name });
  if (!(await checkbox.isChecked())) {
    await checkbox.click();
  }
  await expect(checkbox).toBeChecked();
}

/** Opens the picker called `label`, searches for `recordName` and chooses its one result. */
export async function chooseRecord(page, label, recordName) {
  await getButton(page, new RegExp(`^${label}(,|$)`)).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await searchList(sheet.getByRole('searchbox'), recordName);
  await expect(sheet.getByRole('radio')).toHaveCount(1);
  await sheet.getByRole('radio', { name: recordName }).click();
  await expect(sheet).toBeHidden();
}

/** The query cache as the preview has stored it, or '' before the first save. */
export const readStoredCache = (page) =>
  page.evaluate(() => window.localStorage.getItem('dealerlane.cache') ?? '');

/** Fills in text fields, given as `{label: text}`. A key may be only the start of its label. */
export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getTextbox(page, new RegExp(`^${label}`)).fill(text);
  }
}

export async function expectTexts(page, ...texts) {
  for (const text of texts) {
    await expect(getVisibleText(page, text).first()).toBeVisible();
  }
}
