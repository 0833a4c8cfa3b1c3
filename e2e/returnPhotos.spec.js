import { Buffer } from 'node:buffer';
import {
  createShipment,
  expect,
  fillReturnForm,
  getButton,
  getTextbox,
  openPendingReview,
  readStoredCache,
  signInUser,
  test,
} from './support';

const OVERSIZED_BYTE_COUNT = 11 * 1024 * 1024;

test.beforeEach(async ({ page, admin, company }) => {
  const shipment = await createShipment(admin, company);
  await signInUser(page, company.dealerUser);
  await fillReturnForm(page, shipment, 2);
});

async function takePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Camera').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

async function submitWithPhoto(page) {
  await takePhoto(page, await page.screenshot());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Request return').click();
  await expect(page.getByText('Return submitted')).toBeVisible();
}

test('lets the reviewer enlarge the photo', async ({ page, company, openSignedInPage }) => {
  await submitWithPhoto(page);
  const reviewerPage = await openSignedInPage(company.salesperson);
  await openPendingReview(reviewerPage, `${company.product.name} × 2`);

  await getButton(reviewerPage, 'Enlarge photo').click();

  const photo = reviewerPage.getByRole('img', { name: 'Photo of the returned goods' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', page.viewportSize().width);
});

test('keeps the photo out of the stored cache', async ({ page }) => {
  await submitWithPhoto(page);

  await expect.poll(() => readStoredCache(page)).toContain('The screens are cracked');
  expect(await readStoredCache(page)).not.toContain('data:image');
});

test('refuses a file that is not an image, and keeps what was typed', async ({ page }) => {
  await takePhoto(page, Buffer.from('%PDF-1.7'));

  await expect(page.getByText("This file isn't a photo that we can read")).toBeVisible();
  await expect(getTextbox(page, 'Reason')).toHaveValue('The screens are cracked');
});

test('refuses a file past the byte limit', async ({ page }) => {
  await takePhoto(page, Buffer.alloc(OVERSIZED_BYTE_COUNT));

  await expect(page.getByText('This photo is over 10 MB')).toBeVisible();
});

test('saves the return without a photo when camera access is denied', async ({ page }) => {
  await page.evaluate(() => window.history.replaceState(null, '', '?camera=denied'));

  await getButton(page, 'Camera').click();
  await expect(page.getByText('You can send the return without a photo')).toBeVisible();
  await getButton(page, 'Request return').click();

  await expect(page.getByText('Return submitted')).toBeVisible();
});
