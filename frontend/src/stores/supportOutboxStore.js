import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * A message that the server has not confirmed yet.
 *
 * @typedef {object} UnsentMessage
 * @property {string} id Sent with every attempt, so a retry makes no second message.
 * @property {string} userId
 * @property {string} carrierId
 * @property {string} body
 * @property {string} [documentId]
 * @property {string} [invoiceId]
 * @property {string} at
 * @property {string} [errorCode] Set by a failed attempt. The message then waits for Retry.
 */

/** Unsent messages, oldest first, and the text left in the composer by user id. Both survive a restart. */
export const useSupportOutboxStore = create(
  persist(() => ({ messages: [], composerTexts: {} }), {
    name: 'support-outbox',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function updateMessages(update) {
  useSupportOutboxStore.setState(({ messages }) => ({ messages: update(messages) }));
}

/** @param {UnsentMessage} message */
export function enqueueMessage(message) {
  updateMessages((messages) => [...messages, message]);
}

export function removeUnsentMessage(messageId) {
  updateMessages((messages) => messages.filter(({ id }) => id !== messageId));
}

export function updateUnsentMessage(messageId, changes) {
  updateMessages((messages) =>
    messages.map((message) => (message.id === messageId ? { ...message, ...changes } : message)),
  );
}

export function setComposerText(userId, text) {
  useSupportOutboxStore.setState(({ composerTexts }) => ({ composerTexts: { ...composerTexts, [userId]: text } }));
}

/** Removes the user's unsent messages and composer text. */
export function removeUserMessages(userId) {
  return useSupportOutboxStore.setState(({ messages, composerTexts: { [userId]: removedText, ...composerTexts } }) => ({
    messages: messages.filter((message) => message.userId !== userId),
    composerTexts,
  }));
}
