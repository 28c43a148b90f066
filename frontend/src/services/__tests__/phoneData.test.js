import AsyncStorage from '@react-native-async-storage/async-storage';

import { putEdit, useDraftStore } from '../../stores/draftStore';
import { setTripCity, useFuelTripStore } from '../../stores/fuelTripStore';
import { getSession, startSession } from '../../stores/sessionStore';
import { enqueueMessage, setComposerText, useSupportOutboxStore } from '../../stores/supportOutboxStore';
import { createEmptyValues } from '../../utils/draftValues';
import { deleteSession } from '../authService';
import { deleteUnsentData, restorePhoneData } from '../phoneData';

jest.mock('../authService', () => ({ deleteSession: jest.fn(async () => {}) }));
jest.mock('../fileService');

const signIn = () => startSession({ token: 'token', user: { id: 'user-1' } });

it('restores the session and the cache of the last run', async () => {
  await signIn();
  await AsyncStorage.setItem('query-cache.user-1', '{}');

  await restorePhoneData();

  expect(getSession()).toEqual({ token: 'token', userId: 'user-1' });
  expect(await AsyncStorage.getItem('query-cache.user-1')).toBe('{}');
});

it('ends a session that the keychain kept through a reinstallation', async () => {
  await signIn();

  await restorePhoneData();

  expect(getSession()).toBeNull();
  expect(deleteSession).toHaveBeenCalledWith('token');
});

it("clears the last user's cache and trip when it starts signed out", async () => {
  await AsyncStorage.setItem('query-cache.user-1', '{}');
  setTripCity('destination', { name: 'Omaha', state: 'NE' });

  await restorePhoneData();

  expect(await AsyncStorage.getItem('query-cache.user-1')).toBeNull();
  expect(useFuelTripStore.getState()).toMatchObject({ destination: null, recentCities: [] });
});

it('deletes the drafts and messages of a deleted account and no others', async () => {
  for (const userId of ['user-1', 'user-2']) {
    await putEdit({ id: `draft-of-${userId}`, userId, values: createEmptyValues('2027-01-28') });
    enqueueMessage({ id: `message-of-${userId}`, userId });
    setComposerText(userId, 'Half a question');
  }

  await deleteUnsentData('user-1');

  expect(useDraftStore.getState().edits).toMatchObject([{ userId: 'user-2' }]);
  expect(useSupportOutboxStore.getState()).toEqual({
    messages: [{ id: 'message-of-user-2', userId: 'user-2' }],
    composerTexts: { 'user-2': 'Half a question' },
  });
});
