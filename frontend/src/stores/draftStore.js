import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { hasRateConfirmationValues } from '../utils/draftSuggestions';
import { areFieldsEqual, buildDraftFields, isAmountInvalid, isLoadRefInvalid } from '../utils/draftValues';

const MAX_STORED_SYNCED_EDIT_COUNT = 50;

/**
 * The phone's edit of one draft. The server's draft is the authority.
 *
 * @typedef {object} DraftEdit
 * @property {string} id The invoice's id, which the phone creates.
 * @property {string} userId
 * @property {import('../utils/draftValues').DraftValues} values
 * @property {number | null} baseVersion The version that the edit was made on; null before the draft is created.
 * @property {object | null} savedFields The content of `baseVersion`.
 * @property {object | null} unconfirmedFields The body of a request whose response has not arrived.
 * @property {{ code: string, status: number, details: object } | null} refusal Stops syncing until the user acts.
 */

/** Whether `edit` holds anything that the server does not. */
export function isUnsynced({ values, savedFields, unconfirmedFields }) {
  const hasInvalidText = isAmountInvalid(values) || isLoadRefInvalid(values);
  return unconfirmedFields !== null || hasInvalidText || !areFieldsEqual(buildDraftFields(values), savedFields);
}

/** Every unsynced edit, and the newest synced ones with "Suggested" marks, which the server does not store. */
function selectStoredEdits(edits) {
  const markedEdits = edits
    .filter((edit) => !isUnsynced(edit) && hasRateConfirmationValues(edit.values))
    .slice(0, MAX_STORED_SYNCED_EDIT_COUNT);
  return edits.filter((edit) => isUnsynced(edit) || markedEdits.includes(edit));
}

/**
 * The edits of every user of this phone. The stored ones outlast restarts and sign-out. The rest stay
 * in memory, so that text is not reformatted while it is being typed.
 */
export const useDraftStore = create(
  persist(() => ({ edits: [] }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ edits }) => ({ edits: selectStoredEdits(edits) }),
    skipHydration: true,
  }),
);

const getEdits = () => useDraftStore.getState().edits;

/** @returns {DraftEdit | undefined} */
export function findEdit(id) {
  return getEdits().find((edit) => edit.id === id);
}

// Each change is visible at once, and its promise resolves when it is on disk.

export async function putEdit(edit) {
  await useDraftStore.setState({ edits: [edit, ...getEdits().filter(({ id }) => id !== edit.id)] });
}

export async function updateEdit(id, changes) {
  await useDraftStore.setState({ edits: getEdits().map((edit) => (edit.id === id ? { ...edit, ...changes } : edit)) });
}

export async function removeEdit(id) {
  await useDraftStore.setState({ edits: getEdits().filter((edit) => edit.id !== id) });
}

export async function removeUserEdits(userId) {
  await useDraftStore.setState({ edits: getEdits().filter((edit) => edit.userId !== userId) });
}
