import { createEmitter } from '../utils/emitter';

const PING_INTERVAL_MS = 30_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

// Jitter spreads the reconnections of all readers after a server restart.
function getReconnectDelay(failureCount) {
  const delay = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}

/** The production PushGateway: a WebSocket with a heartbeat and reconnection. */
export function createPushGateway({ apiUrl, WebSocket, notifications }) {
  const url = `${apiUrl.replace(/^http/, 'ws')}/notifications/stream`;
  const emitter = createEmitter();
  let accessToken = null;
  let socket = null;
  let isConnected = false;
  let failureCount = 0;
  // The next ping, the response timeout or the next connection attempt.
  let timer;

  function setTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
    socket = null;
    isConnected = false;
  }

  function scheduleReconnection(status) {
    closeSocket();
    setTimer(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
    emitter.emit('status', status);
  }

  function startResponseTimeout() {
    setTimer(() => scheduleReconnection('disconnected'), RESPONSE_TIMEOUT_MS);
  }

  function sendPing() {
    socket.send(JSON.stringify({ type: 'ping' }));
    startResponseTimeout();
  }

  // The first pong is the proof that the server accepted the access token.
  function handlePong() {
    setTimer(sendPing, PING_INTERVAL_MS);
    if (!isConnected) {
      isConnected = true;
      failureCount = 0;
      emitter.emit('status', 'connected');
    }
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'pong') {
      handlePong();
    } else {
      emitter.emit('message', message);
    }
  }

  function openSocket() {
    socket = new WebSocket(url);
    socket.onopen = () => {
      socket.send(JSON.stringify({ accessToken }));
      sendPing();
    };
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) =>
      scheduleReconnection(
        code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'disconnected',
      );
    startResponseTimeout();
  }

  return {
    /** Connects at once, or pings a connection that the OS may have dropped. */
    register(token) {
      accessToken = token;
      if (isConnected) {
        sendPing();
      } else if (!socket) {
        openSocket();
      }
    },
    unregister: closeSocket,
    onMessage: handler => emitter.subscribe('message', handler),
    onStatusChange: handler => emitter.subscribe('status', handler),
    onOpen: handler => notifications.onPress(handler),
  };
}
