// Account applications have no initiator, and are decided in applications.spec.js.
import {
  createCustomer,
  createOrder,
  createPriceRequest,
  createReturn,
  createShipment,
  dismissPushBanners,
  expect,
  expectTexts,
  fillFields,
  getButton,
  openMessage,
  openTab,
  signInUser,
  submitContract,
  submitRegistration,
  test,
} from './support';

async function requestRegistration(company, kind) {
  const { dealerUser, salesperson, product } = company;
  const customer = await createCustomer(dealerUser);
  const { processId } = await submitRegistration(dealerUser, customer, product);
  if (kind === 'secondary') {
    await salesperson.api.post(`/processes/${processId}/approve`);
    await submitRegistration(dealerUser, customer, product, { kind, qtyPerYear: 300 });
  }
}

function requestTerms({ salesperson, dealer }) {
  const terms = { termDays: 60, creditLimit: '20000.00', reason: 'Pays on time' };
  return salesperson.api.post('/payment-terms', { dealerId: dealer.id, ...terms });
}

async function requestOrderChange(company) {
  const order = await createOrder(company);
  const newLines = [{ productId: company.product.id, qty: 2 }];
  const change = { orderId: order.id, newLines, reason: 'A second site' };
  return company.dealerUser.api.post('/order-changes', change);
}

const BY_SALES = { initiator: 'salesperson', reviewer: 'manager' };
const BY_DEALER = { initiator: 'dealerUser', reviewer: 'salesperson' };

const CASES_BY_TYPE = {
  'Customer application': {
    ...BY_SALES,
    submitLabel: 'Apply for customer',
    sendRequest: ({ salesperson }) => createCustomer(salesperson, { processType: 'customerApp' }),
  },
  'Customer registration': {
    ...BY_SALES,
    submitLabel: 'Register customer',
    sendRequest: ({ salesperson }) => createCustomer(salesperson, { processType: 'customerReg' }),
  },
  'Payment terms': { ...BY_SALES, sendRequest: requestTerms },
  'Price application': {
    ...BY_SALES,
    sendRequest: (company) => createPriceRequest(company, company.salesperson),
  },
  'Contract review': {
    ...BY_SALES,
    sendRequest: async (company) => submitContract(company.salesperson, await createOrder(company)),
  },
  'Product registration': {
    ...BY_DEALER,
    sendRequest: (company) => requestRegistration(company, 'first'),
  },
  'Secondary registration': {
    ...BY_DEALER,
    sendRequest: (company) => requestRegistration(company, 'secondary'),
  },
  'Special price': {
    ...BY_DEALER,
    sendRequest: (company) => createPriceRequest(company, company.dealerUser, { kind: 'special' }),
  },
  'Order change': { ...BY_DEALER, submitLabel: 'Request change', sendRequest: requestOrderChange },
  'Over-limit order': {
    ...BY_DEALER,
    submitLabel: 'Request over-limit approval',
    sendRequest: (company) => createOrder(company, { qty: 120 }),
  },
  Return: {
    ...BY_DEALER,
    submitLabel: 'Request return',
    sendRequest: async (company, admin) =>
      createReturn(company, await createShipment(admin, company), 10),
  },
};

/** The form is prefilled, so nothing is typed. */
async function sendAgain(page, submitLabel) {
  await getButton(page, 'Edit and send again').click();
  await getButton(page, submitLabel).click();
  await expect(getButton(page, submitLabel)).toBeHidden();
}

for (const [type, reviewCase] of Object.entries(CASES_BY_TYPE)) {
  const { initiator, reviewer, submitLabel = 'Submit for review', sendRequest } = reviewCase;

  test(`${type} is sent again after a withdrawal and a rejection, and approved`, async ({
    page,
    admin,
    company,
    openSignedInPage,
  }) => {
    test.slow();
    await sendRequest(company, admin);
    await dismissPushBanners(page);
    await signInUser(page, company[initiator]);
    await openTab(page, 'Process centre');
    if (initiator === 'salesperson') {
      await page.getByRole('tab', { name: 'Started by me' }).click();
    }
    await page.getByRole('button', { name: type }).click();

    await getButton(page, 'Withdraw').click();
    await getButton(page.getByRole('dialog'), 'Withdraw').click();
    await sendAgain(page, submitLabel);

    const reviewerPage = await openSignedInPage(company[reviewer]);
    await dismissPushBanners(reviewerPage);
    await openMessage(reviewerPage, `${type} to review`);
    await getButton(reviewerPage, 'Reject').click();
    await fillFields(reviewerPage, { Comment: 'Not this week' });
    await getButton(reviewerPage.getByRole('dialog'), 'Reject').click();
    await openMessage(page, `${type} rejected`);
    await sendAgain(page, submitLabel);

    await getButton(reviewerPage, 'Next review').click();
    await getButton(reviewerPage, 'Approve').click();
    await openMessage(page, `${type} approved`);
    await expectTexts(page, `${company[reviewer].name} approved`);
  });
}
