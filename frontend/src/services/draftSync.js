// Sends the phone's draft edits to the server, and resolves the conflicts that come of it.
import { randomUUID } from 'expo-crypto';

import { findEdit, putEdit, removeEdit, updateEdit } from '../stores/draftStore';
import { getSession } from '../stores/sessionStore';
import { getUploads } from '../stores/uploadStore';
import { areFieldsEqual, buildDraftFields } from '../utils/draftValues';
import { ApiError } from '../utils/errors';
import * as invoiceService from './invoiceService';

const FIRST_VERSION = 1;
/** Refusals of the moment rather than of the content: the edit is sent again later. */
const RETRYABLE_STATUSES = [401, 408, 429];

const lastTaskById = new Map();
const waitingSyncById = new Map();

/** Runs the requests for one draft one at a time. */
function enqueueTask(id, task) {
  const result = (lastTaskById.get(id) ?? Promise.resolve()).then(task, task);
  lastTaskById.set(id, result);
  return result;
}

/** The next request body for `edit`, or null if the server has all that can be sent now. */
export function getFieldsToSend(edit) {
  // The request may have succeeded. Repeating it yields the version that it produced; sending newer
  // content on the old version would conflict with the phone's own write.
  if (edit.unconfirmedFields) return edit.unconfirmedFields;

  const uploadIds = getUploads().map(({ id }) => id);
  const fields = buildDraftFields(edit.values, uploadIds);
  return areFieldsEqual(fields, edit.savedFields) ? null : fields;
}

async function sendFields({ id, baseVersion }, fields) {
  if (baseVersion === null) {
    // A repeated creation returns the stored draft, which another phone may have edited since.
    return { invoice: await invoiceService.createDraft({ id, ...fields }), version: FIRST_VERSION };
  }
  const invoice = await invoiceService.updateDraft(id, { version: baseVersion, ...fields });
  return { invoice, version: invoice.version };
}

async function recordFailure(id, error) {
  const edit = findEdit(id);
  if (!edit || !(error instanceof ApiError) || error.isTransient || RETRYABLE_STATUSES.includes(error.status))
    throw error;

  const { code, status, details } = error;
  if (details.missingDocumentIds) {
    const documentIds = edit.values.documentIds.filter(
      (documentId) => !details.missingDocumentIds.includes(documentId),
    );
    await updateEdit(id, { unconfirmedFields: null, values: { ...edit.values, documentIds } });
  } else {
    // Content that was changed after a refused request gets a request of its own.
    const isSuperseded =
      status !== 409 && !areFieldsEqual(getFieldsToSend({ ...edit, unconfirmedFields: null }), edit.unconfirmedFields);
    await updateEdit(id, { unconfirmedFields: null, refusal: isSuperseded ? null : { code, status, details } });
  }
}

async function sendEdit(id, onSaved) {
  const edit = findEdit(id);
  if (edit?.refusal) throw new ApiError(edit.refusal);
  const fields = edit && getFieldsToSend(edit);
  if (!fields) return;

  if (!edit.unconfirmedFields) await updateEdit(id, { unconfirmedFields: fields });
  if (edit.userId !== getSession()?.userId) return;
  try {
    const { invoice, version } = await sendFields(edit, fields);
    onSaved(invoice);
    await updateEdit(id, { baseVersion: version, savedFields: fields, unconfirmedFields: null });
  } catch (error) {
    await recordFailure(id, error);
  }
  await sendEdit(id, onSaved);
}

/**
 * Sends a draft's edit until the server has all of it, documents still uploading aside. Rejects with
 * an `ApiError` if it cannot; the edit stays on the phone either way.
 *
 * @param {(invoice: object) => void} onSaved Receives the server's copy after each request.
 */
export function syncDraft(id, onSaved) {
  // Callers share a sync that has not started. Otherwise each pause in typing would queue one more
  // timeout ahead of a submission or deletion while the server is unreachable.
  if (!waitingSyncById.has(id)) {
    const sync = enqueueTask(id, () => {
      waitingSyncById.delete(id);
      return sendEdit(id, onSaved);
    });
    waitingSyncById.set(id, sync);
  }
  return waitingSyncById.get(id);
}

/** Deletes a draft from the server and the phone. One that never left the phone needs no connection. */
export function deleteDraft(id) {
  return enqueueTask(id, async () => {
    const edit = findEdit(id);
    const isOnlyOnPhone = edit?.baseVersion === null && !edit.unconfirmedFields;
    if (!isOnlyOnPhone) {
      await invoiceService.deleteDraft(id).catch((error) => {
        if (error.status !== 404) throw error;
      });
    }
    await removeEdit(id);
  });
}

/** Resolves an `invoice_changed` conflict by overwriting the server's version with the phone's. */
export function keepPhoneVersion(id) {
  const { version } = findEdit(id).refusal.details.invoice;
  return updateEdit(id, { baseVersion: version, savedFields: null, refusal: null });
}

/** Resolves an `invoice_deleted` conflict by moving the edit to a new draft. Returns that draft's id. */
export async function saveAsNewDraft(id) {
  const newId = randomUUID();
  await putEdit({ ...findEdit(id), id: newId, baseVersion: null, savedFields: null, refusal: null });
  await removeEdit(id);
  return newId;
}
