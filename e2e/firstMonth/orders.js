import {
  expectTexts,
  fillFields,
  fillOrderForm,
  getButton,
  getQuantityInput,
  openListRow,
  openTab,
} from '../support';
import { approveReview } from './steps';
import { PRODUCT, USERS } from './story';

export async function openOrderByTotal(page, total) {
  await openListRow(page, 'Orders', total);
}

export async function placeOrder({ dealer }, { qty, total }) {
  await openTab(dealer, 'Workbench');
  await fillOrderForm(dealer, PRODUCT, qty);
  await expectTexts(dealer, total);
  await getButton(dealer, 'Submit order').click();
  await expectTexts(dealer, 'Waiting to ship');
}

export async function changeOrder({ dealer, salesperson }, { oldTotal, qty, total }) {
  await openOrderByTotal(dealer, oldTotal);
  await getButton(dealer, 'Change order').click();
  await getQuantityInput(dealer, PRODUCT).fill(String(qty));
  await fillFields(dealer, { Reason: 'A second site' });
  await expectTexts(dealer, total);
  await getButton(dealer, 'Request change').click();
  await expectTexts(dealer, 'Change in review');
  await approveReview(salesperson, 'Order change', 'A second site', total);
  await expectTexts(dealer, 'Confirmed', total);
}

export async function placeOverLimitOrder({ dealer, salesperson }, { qty, excess }) {
  await openTab(dealer, 'Workbench');
  await fillOrderForm(dealer, PRODUCT, qty);
  await expectTexts(dealer, `${excess} over your credit limit`);
  await getButton(dealer, 'Request over-limit approval').click();
  await expectTexts(dealer, 'Over-limit review');
  await approveReview(salesperson, 'Over-limit order', `${excess} over`);
  await expectTexts(dealer, 'Confirmed');
}

export async function signContract({ salesperson, manager }, total) {
  await openOrderByTotal(salesperson, total);
  await getButton(salesperson, /^Start a contract review/).click();
  await fillFields(salesperson, { 'Contract number': 'HT-001', 'Payment clause': 'Net 30 days' });
  await getButton(salesperson, 'Submit for review').click();
  await approveReview(manager, 'Contract review', 'Net 30 days', total);
  await expectTexts(salesperson, `Approved by ${USERS.manager.name}`);
}
