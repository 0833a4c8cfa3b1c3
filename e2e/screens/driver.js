/* global document, MutationObserver, requestAnimationFrame, window */
import { expect } from '../support';

const SCREEN_HEIGHT = 844;
const MAX_SCREEN_HEIGHT = 1500;
const STABLE_FRAME_COUNT = 4;
const POLL_INTERVAL_MS = 20;
const SETTLE_TIMEOUT_MS = 30_000;

/** Runs in the page. Resolves once the DOM has not changed for `frameCount` frames. */
async function waitForStableDom(frameCount) {
  let stableCount = 0;
  const observer = new MutationObserver(() => (stableCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableCount++ < frameCount) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Runs in the page. The largest height that a visible scroll view keeps out of sight. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => window.getComputedStyle(element).overflowY === 'auto' && element.clientHeight > 0,
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Loads the preview under dev/preview/screenDriver.jsx, and returns the commands that drive it. */
export async function createDriver(page) {
  const pendingRequests = new Set();
  let requestCount = 0;
  let isLoadingExpected = false;
  page.on('request', (request) => {
    requestCount += 1;
    pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/?driver');
  await page.waitForFunction(() => window.screenDriver);

  const listPendingUrls = () =>
    isLoadingExpected ? [] : [...pendingRequests].map((request) => request.url());

  async function waitUntilSettled() {
    await expect(async () => {
      const previousRequestCount = requestCount;
      expect(listPendingUrls(), 'pending requests').toEqual([]);
      await page.evaluate(waitForStableDom, STABLE_FRAME_COUNT);
      expect(requestCount, 'requests sent').toBe(previousRequestCount);
    }).toPass({ intervals: [POLL_INTERVAL_MS], timeout: SETTLE_TIMEOUT_MS });
  }

  return {
    /** Opens a screen of the catalog, in English, as the user of `session`. */
    async openScreen({ token, user, api }, screen) {
      const params = typeof screen.params === 'function' ? await screen.params(api) : screen.params;
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.context().setOffline(false);
      pendingRequests.clear();
      isLoadingExpected = Boolean(screen.isLoading);
      await screen.intercept?.(page);
      await page.evaluate((options) => window.screenDriver.openRoute(options), {
        route: { name: screen.route, params },
        token,
        user,
      });
      await page.getByRole('heading').first().waitFor();
      await waitUntilSettled();
      for (const runStep of screen.steps ?? []) {
        await runStep(page);
        await waitUntilSettled();
      }
      await page.mouse.move(0, 0);
    },

    async setVariant({ appearance, language, width }) {
      await page.setViewportSize({ width, height: SCREEN_HEIGHT });
      await page.evaluate((preferences) => window.screenDriver.setPreferences(preferences), {
        appearance,
        language,
      });
      await waitUntilSettled();
    },

    /** Makes the viewport as tall as the screen's scrolling content. */
    async expandViewport() {
      const hiddenHeight = await page.evaluate(measureHiddenHeight);
      if (hiddenHeight > 0) {
        const height = Math.min(SCREEN_HEIGHT + hiddenHeight, MAX_SCREEN_HEIGHT);
        await page.setViewportSize({ ...page.viewportSize(), height });
        await waitUntilSettled();
      }
    },

    listMissingKeys: () => page.evaluate(() => window.screenDriver.listMissingKeys()),
  };
}
