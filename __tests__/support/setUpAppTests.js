// Fails a test that makes React or a library log an error.
import {format} from 'node:util';

// The app runs on real files and timers, so its updates arrive outside act().
const ACT_NOTICE_PATTERN = /not wrapped in act|not configured to support act/;
// @react-navigation/stack reads this export when it loads.
const DEPRECATION_PATTERN = /InteractionManager has been deprecated/;

const loggedErrors = [];
const logWarning = console.warn;

console.error = (...values) => {
  const message = format(...values);
  if (!ACT_NOTICE_PATTERN.test(message)) {
    loggedErrors.push(message);
  }
};

console.warn = (...values) => {
  if (!DEPRECATION_PATTERN.test(format(...values))) {
    logWarning(...values);
  }
};

afterEach(() => {
  if (loggedErrors.length > 0) {
    throw new Error(
      `console.error was called:\n${loggedErrors.splice(0).join('\n')}`,
    );
  }
});
