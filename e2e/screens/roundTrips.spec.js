import { expect, test } from '../support';
import { SCREENS } from './catalog';
import { createDriver } from './driver';
import { ROLES, canOpenScreen, createRoleSession } from './roles';

const TIMEOUT_MS = 600_000;
const API_REQUESTS = /\/api\//;

const isOpenedByRoute = (screen) =>
  !screen.steps && !screen.intercept && screen.name !== 'notFound';

/** Opens `screen` with nothing cached, and answers only the requests that it sends at first. */
async function expectContentAfterOneRoundTrip(driver, session, screen) {
  const heldRoutes = [];
  const answerHeldRequests = async () => {
    const routes = heldRoutes.splice(0);
    await Promise.all(
      routes.map(async (route) => route.fulfill({ response: await route.fetch() })),
    );
  };
  // The profile is requested together with the screen's own data.
  const waitForFirstRequests = () =>
    expect
      .poll(() => heldRoutes.some((route) => route.request().url().endsWith('/auth/me')))
      .toBe(true);

  async function expectContent(page) {
    await answerHeldRequests();
    const skeleton = page.getByRole('progressbar', { name: 'Loading' }).first();
    await expect.soft(skeleton, screen.id).not.toBeInViewport();
    // Releases the later requests, because the driver waits for a photo's spinner to stop.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  await driver.openScreen(session, {
    ...screen,
    isLoading: true,
    intercept: (page) => page.route(API_REQUESTS, (route) => heldRoutes.push(route)),
    steps: [waitForFirstRequests, expectContent],
  });
}

test.use({ hasSampleData: true });

test('shows the content of every screen after one round trip', async ({ page, apiUrl }) => {
  test.setTimeout(TIMEOUT_MS);
  const driver = await createDriver(page);
  const sessions = await Promise.all(ROLES.map((role) => createRoleSession(apiUrl, role)));

  for (const screen of SCREENS.filter(isOpenedByRoute)) {
    const session = sessions.find(
      (candidate) => candidate.user && canOpenScreen(candidate, screen),
    );
    if (session) {
      await expectContentAfterOneRoundTrip(driver, session, screen);
    }
  }
});
