import './polyfills';
import { listenForCommands, sendFailure } from './bridge';
import { UnreadableBookError } from './errors';
import { openSession } from './session';
import { enqueueTask } from './taskQueue';

let commandHandlers = {
  async openBook(command) {
    try {
      commandHandlers = await openSession(command);
    } catch (cause) {
      throw new UnreadableBookError(cause.message, { cause });
    }
  },
};

listenForCommands(command =>
  enqueueTask(() => commandHandlers[command.type](command)),
);

// After a swipe the renderer loads the next chapter itself, outside the task queue.
window.addEventListener('unhandledrejection', event => {
  if (event.reason instanceof UnreadableBookError) {
    event.preventDefault();
    sendFailure(event.reason);
  }
});
