import { format } from 'node:util';

// Fails a test that logs a warning or an error. A test that expects one replaces the method with
// `jest.spyOn(console, 'error').mockImplementation()`.
let messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  messages.push(format(...parts));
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
