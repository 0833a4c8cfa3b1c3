import { createDigits, expect, getButton, getTextbox, signInUser, test } from './support';

test.use({ hasEmptyDatabase: true });

test('an administrator adds the first product together with its line', async ({ page, admin }) => {
  const code = `SD-${createDigits(4)}`;
  await signInUser(page, admin);
  await getButton(page, 'Products').click();
  await getButton(page, 'Add product').click();

  await getTextbox(page, 'Name').fill('Servo drive');
  await getTextbox(page, 'Code').fill(code);
  await getTextbox(page, 'List price').fill('1,880');
  await getButton(page, 'Add product line').click();
  await getTextbox(page, 'Product line name').fill('Servo systems');
  await getButton(page.getByRole('dialog'), 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: `${code} · Servo systems` })).toContainText(
    '¥1,880.00',
  );
});
