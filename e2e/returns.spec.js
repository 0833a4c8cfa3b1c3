import {
  createApprovedReturn,
  createReturn,
  createShipment,
  createUser,
  expect,
  fillReturnForm,
  getButton,
  getTextbox,
  getVisibleText,
  openListRow,
  signInAndWaitForPush,
  signInUser,
  test,
} from './support';

test('with 10 shipped and 4 returned, refuses 7 and accepts 6', async ({
  page,
  admin,
  company,
}) => {
  const shipment = await createShipment(admin, company, { qty: 10 });
  const earlierReturn = await createApprovedReturn(company, shipment, 4);
  await admin.api.post(`/returns/${earlierReturn.id}/receive`);
  await signInUser(page, company.dealerUser);

  await fillReturnForm(page, shipment, 7);
  await getButton(page, 'Request return').click();
  await expect(page.getByText('You can return up to 6 of this product.')).toBeVisible();

  await getTextbox(page, 'Quantity').fill('6');
  await getButton(page, 'Request return').click();
  await expect(page.getByRole('heading', { name: 'After-sales track' })).toBeVisible();
  await expect(page.getByText('Return submitted')).toBeVisible();
  await expect(page.getByText(`${company.product.name} × 6`)).toBeVisible();
});

test('the push for a return opens its process', async ({
  page,
  admin,
  company,
  openSignedInPage,
}) => {
  const shipment = await createShipment(admin, company);
  const dealerPage = await openSignedInPage(company.dealerUser);
  await fillReturnForm(dealerPage, shipment, 2);
  await signInAndWaitForPush(page, company.salesperson);

  await getButton(dealerPage, 'Request return').click();
  await page
    .getByRole('alert', { name: 'New message' })
    .getByRole('button', { name: 'Return to review' })
    .click();

  await expect(page.getByText('The screens are cracked')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('lets a salesperson pick the order to return from', async ({ page, admin, company }) => {
  await createShipment(admin, company);
  const shipment = await createShipment(admin, company, { qty: 3 });
  await signInUser(page, company.salesperson);
  await openListRow(page, 'Returns', 'New return');

  await getButton(page, 'Order').click();
  await page.getByRole('radio', { name: shipment.orderNo }).click();
  await expect(page.getByText('Up to 3 pcs')).toBeVisible();
  await getTextbox(page, 'Reason').fill('The wrong voltage was sent');
  await getButton(page, 'Request return').click();

  await expect(page.getByText('Waiting for review')).toBeVisible();
});

test('credits the dealer for the goods that arrive', async ({ page, admin, company }) => {
  const record = await createApprovedReturn(company, await createShipment(admin, company), 6);
  await signInUser(page, await createUser(admin, 'warehouse'));
  await openListRow(page, 'Returns', record.no);

  await getButton(page, 'Receive goods').click();
  await getTextbox(page, 'Quantity received').fill('4');
  await getButton(page, 'Receive and credit').click();

  await expect(page.getByText('4 of 6 received')).toBeVisible();
  expect((await admin.api.get(`/dealers/${company.dealer.id}`)).outstanding).toBe('600.00');
});

test('cancels an approved return', async ({ page, admin, company }) => {
  const record = await createApprovedReturn(company, await createShipment(admin, company), 6);
  await signInUser(page, company.dealerUser);
  await openListRow(page, 'Returns', record.no);

  await getButton(page, 'Cancel return').click();
  await getTextbox(page, 'Reason').fill('Repaired on site');
  await getButton(page.getByRole('dialog'), 'Cancel return').click();

  await expect(getVisibleText(page, 'Not credited')).toBeVisible();
});

test('sends a rejected return again', async ({ page, admin, company }) => {
  const record = await createReturn(company, await createShipment(admin, company), 6);
  const rejection = { comment: 'Only two are faulty' };
  await company.salesperson.api.post(`/processes/${record.processId}/reject`, rejection);
  await signInUser(page, company.dealerUser);
  await openListRow(page, 'Returns', record.no);

  await getButton(page, 'Edit and send again').click();
  await getTextbox(page, 'Quantity').fill('2');
  await getButton(page, 'Request return').click();

  await expect(getVisibleText(page, `${company.product.name} × 2`)).toBeVisible();
});
