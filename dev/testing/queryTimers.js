import { timeoutManager } from '@tanstack/react-query';

const timeoutIds = new Set();

/** Records TanStack Query's timeouts, so that `clearQueryTimeouts` can end them. */
export function trackQueryTimeouts() {
  timeoutManager.setTimeoutProvider({
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      timeoutIds.add(timeoutId);
      return timeoutId;
    },
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (intervalId) => clearInterval(intervalId),
  });
}

/** The persister cannot cancel a throttled save, whose timeout outlives the app by up to a second. */
export function clearQueryTimeouts() {
  timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  timeoutIds.clear();
}
