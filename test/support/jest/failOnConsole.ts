import { format } from 'node:util';

// Fails a test that logs a warning or an error. A test that expects one replaces the method with
// `jest.spyOn(console, 'error').mockImplementation()`.
let messages: string[] = [];

// @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
const IGNORED_MESSAGE = '[Reanimated] Dependencies should only be used on the web';

function recordMessage(...parts: unknown[]) {
  const message = format(...parts);
  if (!message.startsWith(IGNORED_MESSAGE)) {
    messages.push(message);
  }
}

beforeEach(() => {
  messages = [];
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`The test logged a warning or an error:\n\n${messages.join('\n\n')}`);
  }
});
