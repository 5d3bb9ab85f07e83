import { TargetNotFoundError, UnreadableBookError } from './errors';

const pendingRequests = new Map();
let lastRequestId = 0;

export function sendMessage(type, fields) {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type, ...fields }));
}

/** Resolves with the app's response, which carries the same `requestId`. */
export function sendRequest(type, fields) {
  lastRequestId += 1;
  const requestId = lastRequestId;
  return new Promise((resolve, reject) => {
    pendingRequests.set(requestId, { resolve, reject });
    sendMessage(type, { requestId, ...fields });
  });
}

/** Any other error is a defect of the page. It goes to the console, so that the app does not call the book corrupt. */
export function sendFailure(error) {
  if (error instanceof TargetNotFoundError) {
    sendMessage('failed', { code: 'target_not_found', message: error.message });
  } else if (error instanceof UnreadableBookError) {
    sendMessage('failed', { code: 'unreadable_book', message: error.message });
  } else {
    window.reportError(error);
  }
}

function settleRequest(response) {
  const { resolve, reject } = pendingRequests.get(response.requestId);
  pendingRequests.delete(response.requestId);
  if (response.type === 'rejectRequest') {
    reject(new UnreadableBookError(response.message));
  } else {
    resolve(response);
  }
}

export function listenForCommands(handleCommand) {
  function handleMessage(event) {
    const message = JSON.parse(event.data);
    if ('requestId' in message) {
      settleRequest(message);
    } else {
      handleCommand(message);
    }
  }

  // iOS dispatches on window and Android on document; the capture phase sees both.
  window.addEventListener('message', handleMessage, { capture: true });
}
