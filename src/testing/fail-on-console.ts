import { format } from 'node:util';

// react-native-modal causes this warning.
const IGNORED_MESSAGE_PATTERN = /^InteractionManager has been deprecated/;

let firstError;

// A test that expects a message replaces the method with `jest.spyOn`.
beforeEach(() => {
  firstError = undefined;
  console.error = console.warn = (...values) => {
    const message = format(...values);
    if (!IGNORED_MESSAGE_PATTERN.test(message)) firstError ??= new Error(`Unexpected console message: ${message}`);
  };
});

// The code under test could catch an error that the console method itself threw.
afterEach(() => {
  if (firstError) throw firstError;
});
