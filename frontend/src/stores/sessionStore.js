import { create } from 'zustand';

import { getAdapters } from '../adapters/registry';

const STORAGE_KEY = 'session';

/**
 * `session` is `{ token, userId }`, or null while signed out. `wasRevoked` is true when the server,
 * not the user, ended the last session.
 */
export const useSessionStore = create(() => ({ session: null, wasRevoked: false }));

export function getSession() {
  return useSessionStore.getState().session;
}

export async function restoreSession() {
  const storedSession = await getAdapters().secureStorage.getItem(STORAGE_KEY);
  useSessionStore.setState({ session: JSON.parse(storedSession) });
}

/** Takes the response of `POST /auth/verify`. */
export async function startSession({ token, user }) {
  const session = { token, userId: user.id };
  await getAdapters().secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, wasRevoked: false });
}

export async function endSession({ wasRevoked = false } = {}) {
  useSessionStore.setState({ session: null, wasRevoked });
  await getAdapters().secureStorage.removeItem(STORAGE_KEY);
}

/** Ends the session that holds `token`. A late refusal of an earlier token changes nothing. */
export async function revokeSession(token) {
  if (token && getSession()?.token === token) await endSession({ wasRevoked: true });
}
