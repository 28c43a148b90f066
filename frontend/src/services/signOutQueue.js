// Signs the phone out at once, and ends the session on the server as soon as that can be reached.
// Until then its token waits in secure storage, under a key that only this module reads.
import { focusManager, onlineManager } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { endSession, getSession } from '../stores/sessionStore';
import { deleteSession } from './authService';

const STORAGE_KEY = 'signed-out-tokens';
const RETRY_INTERVAL_MS = 60_000;

let lastUpdate = Promise.resolve();

async function readTokens() {
  return JSON.parse(await getAdapters().secureStorage.getItem(STORAGE_KEY)) ?? [];
}

/** Updates run one at a time, so that none overwrites another. */
function updateTokens(getNewTokens) {
  const { secureStorage } = getAdapters();
  async function runUpdate() {
    const tokens = getNewTokens(await readTokens());
    if (tokens.length > 0) await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    else await secureStorage.removeItem(STORAGE_KEY);
  }
  lastUpdate = lastUpdate.then(runUpdate, runUpdate);
  return lastUpdate;
}

async function sendSignOut(token) {
  await deleteSession(token).catch((error) => {
    // A 401 means that the session has already ended.
    if (error.status !== 401) throw error;
  });
  await updateTokens((tokens) => tokens.filter((otherToken) => otherToken !== token));
}

/** Never rejects: after any failure the token stays for the next attempt. */
async function sendSignOuts() {
  const tokens = await readTokens().catch(() => []);
  await Promise.allSettled(tokens.map(sendSignOut));
}

export async function signOut() {
  const { token } = getSession();
  try {
    await updateTokens((tokens) => [...tokens, token]);
  } finally {
    await endSession();
  }
  sendSignOuts();
}

/** Sends the waiting sign-outs now, on reconnecting, on returning to the app and every minute. Returns a function that stops it. */
export function startSignOutSender() {
  const timer = setInterval(sendSignOuts, RETRY_INTERVAL_MS);
  const subscriptions = [onlineManager.subscribe(sendSignOuts), focusManager.subscribe(sendSignOuts)];
  sendSignOuts();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
