import {
  expectTexts,
  getButton,
  getTextbox,
  getVisibleText,
  openListRow,
  openMessage,
  submitSignIn,
} from '../support';
import { DEALER, PASSWORD } from './story';

export const openDealerOverview = (page) => openListRow(page, 'Dealers', DEALER.name);

/** Reads the password off Sign-in details, and closes that screen. */
export async function readTemporaryPassword(page) {
  await expectTexts(page, 'Temporary password');
  const password = await getVisibleText(page, /^[a-z2-9]{12}$/).textContent();
  await getButton(page, 'Done').click();
  return password;
}

export async function replaceTemporaryPassword(page, { account, name }, temporaryPassword) {
  await submitSignIn(page, { account, password: temporaryPassword });
  await getTextbox(page, 'New password').fill(PASSWORD);
  await getTextbox(page, 'Repeat new password').fill(PASSWORD);
  await getButton(page, 'Save password').click();
  await expectTexts(page, `Hello, ${name}`);
}

/** Opens the review from its message, checks that it shows `texts`, and approves it. */
export async function approveReview(page, type, ...texts) {
  await openMessage(page, `${type} to review`);
  await expectTexts(page, ...texts);
  await getButton(page, 'Approve').click();
  await expectTexts(page, 'Approved');
}
