import {
  createApiClient,
  createDigits,
  createMobile,
  expect,
  getButton,
  getTextbox,
  openTile,
  signInUser,
  submitSignIn,
  test,
} from './support';

async function submitApplication(apiUrl) {
  const name = `Applicant ${createDigits(8)}`;
  const body = { name, company: 'Huadong', mobile: createMobile(), side: 'dealer' };
  await createApiClient(apiUrl).post('/applications', body);
  return body;
}

async function openApplication(page, name) {
  await openTile(page, 'Applications');
  await expect(page.getByRole('heading', { name: 'Pending applications' })).toBeVisible();
  await page.getByRole('button', { name }).click();
}

test.describe('with one dealer and one dealer role', () => {
  test.use({ hasEmptyDatabase: true });

  test('an approved applicant can sign in', async ({ page, company, openSignedInPage }) => {
    await page.goto('/');
    await getButton(page, 'Apply for account').click();
    await getTextbox(page, 'Name').fill('Han Xue');
    await getTextbox(page, 'Company').fill(company.dealer.name);
    await getTextbox(page, 'Mobile').fill('+86 138-0013-8000');
    await page.getByRole('radio', { name: 'Dealer' }).click();
    await getButton(page, 'Submit').click();
    await expect(page.getByText('Application sent')).toBeVisible();

    const salesPage = await openSignedInPage(company.salesperson);
    await openApplication(salesPage, 'Han Xue');
    await expect(getButton(salesPage, `Dealer, ${company.dealer.name}`)).toBeVisible();
    await expect(getButton(salesPage, `Roles, ${company.dealerUser.roleNames[0]}`)).toBeVisible();
    await getButton(salesPage, 'Approve').click();
    const password = await salesPage.getByText(/^[a-z2-9]{12}$/).textContent();

    await submitSignIn(page, { account: '138 0013 8000', password });
    await getTextbox(page, 'New password').fill('my own password');
    await getTextbox(page, 'Repeat new password').fill('my own password');
    await getButton(page, 'Save password').click();
    await expect(page.getByRole('heading', { name: 'Hello, Han Xue' })).toBeVisible();
  });
});

test("a salesperson corrects an applicant's details", async ({ page, apiUrl, company }) => {
  const { name } = await submitApplication(apiUrl);
  await signInUser(page, company.salesperson);
  await openApplication(page, name);

  await getButton(page, 'Edit details').click();
  await getTextbox(page, 'Company').fill('Huadong Electric Trading');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Huadong Electric Trading', { exact: true })).toBeVisible();
});

test('a salesperson rejects an application with a reason', async ({ page, apiUrl, company }) => {
  const { name } = await submitApplication(apiUrl);
  await signInUser(page, company.salesperson);
  await openApplication(page, name);

  await getButton(page, 'Reject').click();
  await getTextbox(page, 'Reason').fill('Not one of our dealers');
  await getButton(page.getByRole('dialog'), 'Reject').click();

  await expect(page.getByText(`Rejected by ${company.salesperson.name}`)).toBeVisible();
});

test('Approve in the Process centre opens the same form', async ({ page, apiUrl, company }) => {
  const { name } = await submitApplication(apiUrl);
  await signInUser(page, company.salesperson);
  await page.getByRole('tab', { name: 'Process centre' }).click();
  await page.getByRole('button', { name }).click();

  await getButton(page, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'Access to give' })).toBeVisible();
});
