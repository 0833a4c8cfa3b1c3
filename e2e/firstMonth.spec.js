// A company's first month, through the screens alone: no step calls the API or the database.
import { expectCredit } from './firstMonth/credit';
import * as finance from './firstMonth/finance';
import * as fulfilment from './firstMonth/fulfilment';
import * as onboarding from './firstMonth/onboarding';
import * as orders from './firstMonth/orders';
import * as setup from './firstMonth/setup';
import { PASSWORD, USERS } from './firstMonth/story';
import { dismissPushBanners, signInUser, test } from './support';
import { ADMINISTRATOR } from './support/servers';

const FIRST_DAY = '2026-03-10T10:00:00+08:00';
// The invoice of FIRST_DAY, on 30-day terms, fell due the day before.
const STATEMENT_DAY = '2026-04-10T10:00:00+08:00';
const TEST_TIMEOUT_MS = 15 * 60_000;

test.use({ hasEmptyDatabase: true });

test('a company runs its first month, from set-up to a confirmed statement', async ({
  setClock,
  openPage,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const pages = {};
  for (const key of ['admin', ...Object.keys(USERS)]) {
    pages[key] = await openPage();
    await dismissPushBanners(pages[key]);
  }
  await setClock(FIRST_DAY, Object.values(pages));

  await test.step('the administrator sets up the company', async () => {
    await signInUser(pages.admin, ADMINISTRATOR);
    await setup.addRoles(pages);
    await setup.addDepartments(pages);
    for (const key of ['manager', 'salesperson', 'accountant', 'warehouseClerk']) {
      await setup.addUser(pages, key);
    }
    await setup.addProduct(pages, '1,000');
  });

  await test.step('an applicant becomes a dealer', async () => {
    await onboarding.applyForAccount(pages);
    await onboarding.approveApplicantAsNewDealer(pages);
    await expectCredit(pages, { available: '¥0.00' });
  });

  await test.step('the dealer gets a product line, terms and prices', async () => {
    await onboarding.authoriseLine(pages);
    await onboarding.grantTerms(pages, { creditLimit: '50,000', days: '30 days' });
    await expectCredit(pages, { available: '¥50,000.00' });
    await onboarding.grantDealerPrice(pages, '900');
    await onboarding.grantSpecialPrice(pages, { price: '800', quota: '20' });
  });

  await test.step('an order too large for the quota takes the dealer price', async () => {
    await orders.placeOrder(pages, { qty: 40, total: '¥36,000.00' });
    await expectCredit(pages, { available: '¥14,000.00', notInvoiced: '¥36,000.00' });
  });

  await test.step('a change counts only its difference', async () => {
    await orders.changeOrder(pages, { oldTotal: '¥36,000.00', qty: 50, total: '¥45,000.00' });
    await expectCredit(pages, { available: '¥5,000.00', notInvoiced: '¥45,000.00' });
  });

  await test.step('an order at the special price is approved over the limit', async () => {
    await orders.placeOverLimitOrder(pages, { qty: 10, excess: '¥3,000.00' });
    await expectCredit(pages, { available: '−¥3,000.00', notInvoiced: '¥53,000.00' });
  });

  await test.step('a contract and two shipments leave credit unchanged', async () => {
    await orders.signContract(pages, '¥45,000.00');
    await fulfilment.deliverShipment(pages, { qty: 30, trackingNumber: 'SF1001' });
    await fulfilment.deliverShipment(pages, { qty: 20, trackingNumber: 'SF1002' });
    await expectCredit(pages, { available: '−¥3,000.00', notInvoiced: '¥53,000.00' });
  });

  await test.step('a return is credited when its goods arrive', async () => {
    await fulfilment.requestReturn(pages, { orderTotal: '¥45,000.00', qty: 2 });
    await fulfilment.receiveReturn(pages, '¥1,800.00');
    await expectCredit(pages, { available: '−¥1,200.00', notInvoiced: '¥53,000.00' });
  });

  await test.step('an invoice leaves credit unchanged, and a receipt restores it', async () => {
    const notInvoiced = '¥8,000.00';
    await finance.recordInvoice(pages, { amount: '¥45,000.00', taxAmount: '¥5,176.99' });
    await expectCredit(pages, { available: '−¥1,200.00', notInvoiced, notYetDue: '¥43,200.00' });
    await finance.recordReceipt(pages, { number: 'RC-001', amount: '¥30,000.00' });
    await expectCredit(pages, { available: '¥28,800.00', notInvoiced, notYetDue: '¥13,200.00' });
  });

  await test.step('in the next month, the rest of the invoice is overdue', async () => {
    await setClock(STATEMENT_DAY, Object.values(pages));
    for (const key of ['dealer', 'salesperson', 'accountant']) {
      await signInUser(pages[key], { ...USERS[key], password: PASSWORD });
    }
    await expectCredit(pages, {
      available: '¥28,800.00',
      notInvoiced: '¥8,000.00',
      overdue: '¥13,200.00',
    });
  });

  await test.step('the statement is disputed, answered and confirmed', async () => {
    const totals = { debits: '¥45,000.00', credits: '¥31,800.00', closing: '¥13,200.00' };
    await finance.issueStatement(pages, totals);
    await finance.disputeStatement(pages, 'Our second transfer is missing');
    await finance.recordReceipt(pages, { number: 'RC-002', amount: '¥13,200.00' });
    await finance.answerDispute(pages, 'It arrived in April');
    await finance.confirmStatement(pages, totals.closing);
    await expectCredit(pages, { available: '¥42,000.00', notInvoiced: '¥8,000.00' });
  });
});
