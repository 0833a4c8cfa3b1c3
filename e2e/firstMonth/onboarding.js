import {
  expect,
  expectTexts,
  fillFields,
  getButton,
  openListRow,
  openMessage,
  tickCheckbox,
} from '../support';
import {
  approveReview,
  openDealerOverview,
  readTemporaryPassword,
  replaceTemporaryPassword,
} from './steps';
import { DEALER, PRODUCT, USERS } from './story';

export async function applyForAccount({ dealer }) {
  await dealer.goto('/');
  await getButton(dealer, 'Apply for account').click();
  const { name, account } = USERS.dealer;
  await fillFields(dealer, { Name: name, Company: DEALER.name, Mobile: account });
  await dealer.getByRole('radio', { name: 'Dealer' }).click();
  await getButton(dealer, 'Submit').click();
  await expectTexts(dealer, 'Application sent');
}

export async function approveApplicantAsNewDealer({ salesperson, dealer }) {
  await openListRow(salesperson, 'Applications', USERS.dealer.name);
  await getButton(salesperson, 'Add as a new dealer').click();
  await fillFields(salesperson, {
    'Tax ID': DEALER.taxId,
    Region: 'Zhejiang',
    'Address 1': '18 Harbour Road, Ningbo',
  });
  await getButton(salesperson, 'Create dealer').click();
  await expect(getButton(salesperson, `Dealer, ${DEALER.name}`)).toBeVisible();
  await expect(getButton(salesperson, `Roles, ${USERS.dealer.role}`)).toBeVisible();
  await getButton(salesperson, 'Approve').click();
  await replaceTemporaryPassword(dealer, USERS.dealer, await readTemporaryPassword(salesperson));
}

export async function authoriseLine({ salesperson }) {
  await openDealerOverview(salesperson);
  await getButton(salesperson, /^No product line authorised/).click();
  await tickCheckbox(salesperson, PRODUCT.line);
  await getButton(salesperson, 'Authorise 1 line').click();
  await expectTexts(salesperson, 'Available credit');
}

export async function grantTerms({ salesperson, manager }, { creditLimit, days }) {
  await openDealerOverview(salesperson);
  await getButton(salesperson, /^No credit yet/).click();
  await fillFields(salesperson, { 'Credit limit': creditLimit, Reason: 'First stock order' });
  await salesperson.getByRole('radio', { name: days }).click();
  await getButton(salesperson, 'Submit for review').click();
  await expectTexts(salesperson, 'Terms in review');
  await approveReview(manager, 'Payment terms', 'First stock order');
}

export async function grantDealerPrice({ salesperson, manager, dealer }, price) {
  await openDealerOverview(salesperson);
  await getButton(salesperson, 'Apply for price').click();
  await expect(getButton(salesperson, `Product, ${PRODUCT.name}`)).toBeVisible();
  await fillFields(salesperson, { 'Unit price': price, Minimum: '1', Reason: 'Launch price' });
  await getButton(salesperson, 'Submit for review').click();
  await expect(getButton(salesperson, 'Withdraw')).toBeVisible();
  await approveReview(manager, 'Price application', 'Launch price');

  await openMessage(dealer, 'New price for you');
  await expectTexts(dealer, 'In force');
}

export async function grantSpecialPrice({ dealer, salesperson }, { price, quota }) {
  await openListRow(dealer, 'My products', PRODUCT.name);
  await getButton(dealer, 'Special price').click();
  await fillFields(dealer, { 'Unit price': price, 'Total quota': quota, Reason: 'Port tender' });
  await getButton(dealer, 'Submit for review').click();
  await expect(getButton(dealer, 'Withdraw')).toBeVisible();
  await approveReview(salesperson, 'Special price', 'Port tender');
  await expectTexts(dealer, 'In force');
}
