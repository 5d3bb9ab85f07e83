import { format } from 'node:util';

// @gorhom/bottom-sheet passes dependency arrays to Reanimated on every platform.
const KNOWN_LIBRARY_WARNING =
  '[Reanimated] Dependencies should only be used on the web';

const unexpectedMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!message.startsWith(KNOWN_LIBRARY_WARNING)) {
    unexpectedMessages.push(new Error(message).stack);
  }
}

// A test that expects a message replaces the method with jest.spyOn(…).mockImplementation().
beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console.error or console.warn:\n\n${messages.join('\n\n')}`,
    );
  }
});
