import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { getAdapters } from '../../adapters/registry';
import { getSession, restoreSession, startSession } from '../../stores/sessionStore';
import { client, getAuthorizationHeaders } from '../client';
import { signOut, startSignOutSender } from '../signOutQueue';

const transport = jest.fn();
client.defaults.adapter = transport;
let stopSender;

const signIn = (token) => startSession({ token, user: { id: `user-of-${token}` } });
const listSentTokens = () => transport.mock.calls.map(([{ headers }]) => headers.Authorization.replace('Bearer ', ''));
const readWaitingTokens = async () => JSON.parse(await getAdapters().secureStorage.getItem('signed-out-tokens'));

function refuseOnce(status) {
  transport.mockImplementationOnce(async (config) => {
    throw new AxiosError('Request failed', 'ERR', config, {}, { status });
  });
}

async function signOutOffline(token) {
  await signIn(token);
  onlineManager.setOnline(false);
  await signOut();
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnect() {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  transport.mockResolvedValue({ status: 204 });
  stopSender = startSignOutSender();
});

afterEach(() => stopSender());

it('ends the session on the server at once while online', async () => {
  await signIn('first');

  await signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTokens()).toEqual(['first']);
  expect(await readWaitingTokens()).toBeNull();
});

it('does not use a waiting token, after a restart either', async () => {
  await signOutOffline('first');

  await restoreSession();

  expect(getAuthorizationHeaders()).toEqual({});
});

it('keeps a waiting token in secure storage alone', async () => {
  await signOutOffline('first');

  expect(await readWaitingTokens()).toEqual(['first']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('ends every waiting session on reconnecting', async () => {
  await signOutOffline('first');
  await signOutOffline('second');

  await reconnect();

  expect(listSentTokens()).toEqual(['first', 'second']);
  expect(await readWaitingTokens()).toBeNull();
});

it('tries again a minute after a server error', async () => {
  await signOutOffline('first');
  refuseOnce(503);
  await reconnect();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentTokens()).toEqual(['first', 'first']);
});

it('drops a token that the server no longer knows, and leaves the next user signed in', async () => {
  await signOutOffline('first');
  await signIn('second');
  refuseOnce(401);

  await reconnect();

  expect(await readWaitingTokens()).toBeNull();
  expect(getSession().token).toBe('second');
});

it('signs the phone out although secure storage refuses the waiting token', async () => {
  await signIn('first');
  jest.spyOn(getAdapters().secureStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(signOut()).rejects.toThrow('disk full');

  expect(await getAdapters().secureStorage.getItem('session')).toBeNull();
});
