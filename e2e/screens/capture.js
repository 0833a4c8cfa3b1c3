// `npm run screenshots`. docs/development.md lists its settings.
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/localServer';
import { expect, test } from '../support';
import { SCREENS, listUncoveredRoutes } from './catalog';
import { createDriver } from './driver';
import { interceptWithLongestValues } from './longestValues';
import { ROLES, canOpenScreen, createRoleSession } from './roles';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const { ROLE = '', SCREEN = '', VARIANT = '', FULL_HEIGHT, LONGEST_VALUES } = process.env;

const VARIANTS = ['en', 'zh'].flatMap((language) =>
  ['light', 'dark'].flatMap((appearance) =>
    [390, 320].map((width) => ({
      id: `${appearance}-${language}-${width}`,
      appearance,
      language,
      width,
    })),
  ),
);

const roles = ROLES.filter((role) => role.match(ROLE));
const screens = SCREENS.filter(({ id }) => id.match(SCREEN));
const variants = VARIANTS.filter(({ id }) => id.match(VARIANT));

async function captureScreen(page, driver, session, screen) {
  const defaults = LONGEST_VALUES && { intercept: interceptWithLongestValues };
  await driver.openScreen(session, { ...defaults, ...screen });
  for (const variant of variants) {
    await driver.setVariant(variant);
    if (FULL_HEIGHT) {
      await driver.expandViewport();
    }
    const fileName = `${screen.id}.${variant.id}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, session.role, fileName) });
  }
}

test.use({ hasSampleData: true });

test('captures the screens', async ({ page, apiUrl, browserErrors }) => {
  expect(listUncoveredRoutes(), 'routes with no screen in e2e/screens/catalog').toEqual([]);
  expect(roles.length * screens.length * variants.length, 'matching captures').toBeGreaterThan(0);
  browserErrors.allow(/status of 500/);
  const driver = await createDriver(page);

  for (const role of roles) {
    const session = await createRoleSession(apiUrl, role);
    for (const screen of screens.filter((candidate) => canOpenScreen(session, candidate))) {
      const label = `${role}/${screen.id}`;
      console.log(label);
      await expect.soft(captureScreen(page, driver, session, screen), label).resolves.not.toThrow();
    }
  }
});
