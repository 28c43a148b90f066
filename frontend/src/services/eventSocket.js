import { getApiUrl } from './client';

const SESSION_ENDED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 25 s; two missed ones mean that the connection is dead.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

function calculateRetryDelayMs(retryCount) {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads the reconnects of all phones after a server restart.
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket to `/events` open, reconnecting with backoff. Returns the function that closes it.
 *
 * @param {object} options
 * @param {() => void} options.onReady Called on every connection; events may have been missed before it.
 * @param {(topic: string) => void} options.onEvent
 * @param {() => void} options.onSessionEnded
 */
export function openEventSocket({ token, onReady, onEvent, onSessionEnded }) {
  let socket;
  let timer;
  let retryCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    restartTimer(connect, calculateRetryDelayMs(retryCount));
    retryCount += 1;
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    const { topic } = JSON.parse(data);
    if (topic === 'ready') {
      retryCount = 0;
      onReady();
    } else if (topic !== 'heartbeat') {
      onEvent(topic);
    }
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      disconnect();
      onSessionEnded();
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    socket = new WebSocket(getApiUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
