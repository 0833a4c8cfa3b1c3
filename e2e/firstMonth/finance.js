import { expect, expectTexts, fillFields, getButton, openMessage, openTile } from '../support';
import { DEALER } from './story';

export async function recordInvoice({ accountant }, { amount, taxAmount }) {
  await openTile(accountant, 'Invoices');
  await expectTexts(accountant, 'No records yet');
  await getButton(accountant, 'Record invoice').click();
  await expectTexts(accountant, amount, taxAmount);
  await fillFields(accountant, { 'Invoice number': 'FP-001' });
  await getButton(accountant, 'Save').click();
  await expect(accountant.getByRole('button', { name: 'FP-001' })).toContainText(amount);
}

export async function recordReceipt({ accountant, dealer }, { number, amount }) {
  await openTile(accountant, 'Receipts');
  await expectTexts(accountant, /^Received in/);
  await getButton(accountant, 'Record receipt').click();
  await expect(getButton(accountant, `Dealer, ${DEALER.name}`)).toBeVisible();
  await fillFields(accountant, { 'Amount received': amount, 'Receipt number': number });
  await getButton(accountant, 'Save').click();
  await expect(accountant.getByRole('button', { name: number })).toContainText(amount);

  await openMessage(dealer, new RegExp(`Payment received.*${number}`));
  await expectTexts(dealer, amount, 'Bank transfer');
}

export async function issueStatement({ accountant, dealer }, { debits, credits, closing }) {
  await openTile(accountant, 'Statements');
  await expectTexts(accountant, 'No records yet');
  await getButton(accountant, 'Issue statements').click();
  await expectTexts(accountant, '1 dealer will get a statement');
  await getButton(accountant, 'Issue').click();
  await expect(accountant.getByRole('dialog')).toBeHidden();

  await openMessage(dealer, 'Statement to confirm');
  await expectTexts(dealer, debits, credits, closing, '3 lines');
}

export async function disputeStatement({ dealer, salesperson }, reason) {
  await getButton(dealer, 'Dispute').click();
  await fillFields(dealer, { Reason: reason });
  await getButton(dealer, 'Send dispute').click();

  await openMessage(salesperson, 'Statement disputed');
  await expectTexts(salesperson, reason);
}

export async function answerDispute({ accountant }, reply) {
  await openMessage(accountant, 'Statement disputed');
  await getButton(accountant, 'Reply').click();
  await fillFields(accountant, { 'Your reply': reply });
  await getButton(accountant, 'Send reply').click();
  await expect(accountant.getByRole('dialog')).toBeHidden();
  await expectTexts(accountant, reply, 'Waiting for confirmation');
}

export async function confirmStatement({ dealer }, closing) {
  await openMessage(dealer, 'Dispute answered');
  await expectTexts(dealer, closing);
  await getButton(dealer, 'Confirm').click();
  await expectTexts(dealer, 'Confirmed by the dealer');
}
