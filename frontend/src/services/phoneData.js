// What the phone stores for its users: restored at start, cleared at sign-out, and deleted with an account.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeUserEdits, useDraftStore } from '../stores/draftStore';
import { resetFuelTrip } from '../stores/fuelTripStore';
import { resetLoadSearch } from '../stores/loadSearchStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { getSession, restoreSession } from '../stores/sessionStore';
import { removeUserMessages, useSupportOutboxStore } from '../stores/supportOutboxStore';
import { useUploadStore } from '../stores/uploadStore';
import { clearCachedFiles } from './fileService';
import { removeStoredCaches } from './queryCache';
import { signOut } from './signOutQueue';
import { deleteUserUploads } from './uploadQueue';

/** Clears what the next user must not see. Unsent work stays, bound to its user. */
export function clearCachedData() {
  return Promise.allSettled([removeStoredCaches(), clearCachedFiles(), resetFuelTrip(), resetLoadSearch()]);
}

/** For a deleted account, whose unsent work nobody could reach again. */
export function deleteUnsentData(userId) {
  return Promise.all([deleteUserUploads(userId), removeUserEdits(userId), removeUserMessages(userId)]);
}

/** iOS keeps the keychain when the app is deleted. A signed-in app has at least its query cache in AsyncStorage. */
async function signOutIfReinstalled() {
  if (getSession() && (await AsyncStorage.getAllKeys()).length === 0) await signOut();
}

/** Storage that cannot be read leaves the defaults: signed out, with the phone's theme and language. */
export async function restorePhoneData() {
  await Promise.allSettled([
    restoreSession().then(signOutIfReinstalled),
    usePreferencesStore.persist.rehydrate(),
    useSupportOutboxStore.persist.rehydrate(),
    useUploadStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
  ]);
  // The app may have been killed during a sign-out, or the system may have dropped the token.
  if (!getSession()) await clearCachedData();
}
