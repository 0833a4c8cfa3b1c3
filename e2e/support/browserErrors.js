// Chromium logs every refused or dropped request as a console error. The app handles those from
// the API, and tests provoke them on purpose. A 5xx response still fails the test.
const HANDLED_NETWORK_ERRORS = [
  /^Failed to load resource: .*(status of 4\d\d|net::ERR_).*\/api\//,
  /^WebSocket connection to .*\/api\/.* failed/,
];

/** Collects the uncaught exceptions and console errors of the browser contexts that it watches. */
export function createErrorCollector() {
  const messages = [];
  const allowedPatterns = [...HANDLED_NETWORK_ERRORS];
  return {
    watch(context) {
      context.on('weberror', (webError) => {
        // A SyntaxError from loading a module has an empty stack.
        messages.push(webError.error().stack || String(webError.error()));
      });
      context.on('console', (message) => {
        if (message.type() === 'error') {
          messages.push(`${message.text()} at ${message.location().url}`);
        }
      });
    },
    /** Lets the current test pass although an error matches `pattern`. */
    allow(pattern) {
      allowedPatterns.push(pattern);
    },
    getUnexpected() {
      return messages.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text)));
    },
  };
}
