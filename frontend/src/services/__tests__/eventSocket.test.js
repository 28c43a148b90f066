import { setApiUrl } from '../client';
import { openEventSocket } from '../eventSocket';

const handlers = { onReady: jest.fn(), onEvent: jest.fn(), onSessionEnded: jest.fn() };
let sockets;
let closeSocket;

const receiveTopic = (topic) => sockets.at(-1).onmessage({ data: JSON.stringify({ topic }) });

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = function FakeWebSocket(url) {
    sockets.push(Object.assign(this, { url, send: jest.fn(), close: jest.fn() }));
  };
  setApiUrl('https://api.carrier.example/');
  closeSocket = openEventSocket({ token: 'token', ...handlers });
});

afterEach(() => closeSocket());

it('sends the token as its first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.carrier.example/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token"}');
});

it('reports topics, but not heartbeats', () => {
  ['ready', 'heartbeat', 'invoices'].forEach(receiveTopic);

  expect(handlers.onReady).toHaveBeenCalledTimes(1);
  expect(handlers.onEvent.mock.calls).toEqual([['invoices']]);
});

it('reconnects after the connection drops', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

it('reconnects when heartbeats stop', () => {
  receiveTopic('ready');
  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('does not reconnect once the session has ended', () => {
  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(120_000);

  expect(handlers.onSessionEnded).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it('cancels a pending reconnect when it is closed', () => {
  sockets[0].onclose({ code: 1006 });
  closeSocket();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
