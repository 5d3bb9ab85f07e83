import { format } from 'node:util';

const unexpectedMessages = [];

function recordMessage(...values) {
  unexpectedMessages.push(new Error(format(...values)).stack);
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
