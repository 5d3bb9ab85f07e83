import { createPushGateway } from '../../../src/api/pushGateway';

function registerGateway() {
  const sockets = [];
  function FakeWebSocket(url) {
    const sentMessages = [];
    const socket = {
      url,
      sentMessages,
      send: text => sentMessages.push(JSON.parse(text)),
      close: jest.fn(),
      receive: message => socket.onmessage({ data: JSON.stringify(message) }),
    };
    sockets.push(socket);
    return socket;
  }
  const gateway = createPushGateway({
    apiUrl: 'https://api.invalid',
    WebSocket: FakeWebSocket,
  });
  const statuses = [];
  gateway.onStatusChange(status => statuses.push(status));
  gateway.register('first-token');
  return { gateway, sockets, statuses };
}

function acceptConnection(socket) {
  socket.onopen();
  socket.receive({ type: 'pong' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the access token as the first message, not in the URL', () => {
  const { sockets } = registerGateway();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.invalid/notifications/stream');
  expect(sockets[0].sentMessages[0]).toEqual({ accessToken: 'first-token' });
});

it('passes on notifications but not pongs', () => {
  const { gateway, sockets } = registerGateway();
  const handler = jest.fn();
  gateway.onMessage(handler);

  acceptConnection(sockets[0]);
  sockets[0].receive({ id: '1', type: 'queue' });

  expect(handler.mock.calls).toEqual([[{ id: '1', type: 'queue' }]]);
});

it('reconnects when a ping gets no pong', () => {
  const { sockets, statuses } = registerGateway();
  acceptConnection(sockets[0]);

  jest.advanceTimersByTime(30_000 + 15_000 + 1000);

  expect(statuses).toEqual(['connected', 'disconnected']);
  expect(sockets).toHaveLength(2);
});

it('waits longer after each failed connection, up to 30 seconds', () => {
  const { sockets } = registerGateway();

  const delays = Array.from({ length: 8 }, () => {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  });

  expect(delays[0]).toBeLessThanOrEqual(1000);
  expect(delays[7]).toBeGreaterThanOrEqual(15_000);
  expect(delays[7]).toBeLessThanOrEqual(30_000);
});

it('reports close code 4401 as unauthorized', () => {
  const { sockets, statuses } = registerGateway();

  sockets[0].onclose({ code: 4401 });

  expect(statuses).toEqual(['unauthorized']);
});

it('connects without delay when a new token is registered', () => {
  const { gateway, sockets } = registerGateway();
  sockets[0].onclose({ code: 4401 });

  gateway.register('second-token');
  sockets[1].onopen();

  expect(sockets[1].sentMessages[0]).toEqual({ accessToken: 'second-token' });
});

it('stays closed after unregister', () => {
  const { gateway, sockets } = registerGateway();
  acceptConnection(sockets[0]);

  gateway.unregister();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
