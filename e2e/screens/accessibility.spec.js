import { expect, test } from '../support';
import { SCREENS, listUncoveredRoutes } from './catalog';
import { listDefects } from './defects';
import { createDriver } from './driver';
import { ROLES, canOpenScreen, createRoleSession } from './roles';

const TIMEOUT_MS = 900_000;
const { SCREEN = '' } = process.env;

// Contrast depends on the theme and text on the language, so two variants cover both of each.
const VARIANTS = [
  { appearance: 'light', language: 'en', width: 320 },
  { appearance: 'dark', language: 'zh', width: 320 },
];

test.use({ hasSampleData: true });

test('has a catalog entry for every route', () => {
  expect(listUncoveredRoutes()).toEqual([]);
});

test('shows every screen with no accessibility violation, raw value or overflow', async ({
  page,
  apiUrl,
  browserErrors,
}) => {
  test.setTimeout(TIMEOUT_MS);
  browserErrors.allow(/status of 500/);
  const driver = await createDriver(page);
  const sessions = await Promise.all(ROLES.map((role) => createRoleSession(apiUrl, role)));

  for (const screen of SCREENS.filter(({ id }) => id.match(SCREEN))) {
    const session = sessions.find((candidate) => canOpenScreen(candidate, screen));
    await test.step(`${session.role}/${screen.id}`, async () => {
      await driver.openScreen(session, screen);
      for (const variant of VARIANTS) {
        await driver.setVariant(variant);
        await driver.expandViewport();
        const label = `${screen.id} in ${variant.appearance} ${variant.language}`;
        expect.soft(await listDefects(page, driver), label).toEqual([]);
      }
    });
  }
});
