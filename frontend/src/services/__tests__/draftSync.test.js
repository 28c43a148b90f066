import AsyncStorage from '@react-native-async-storage/async-storage';

import { findEdit, isUnsynced, putEdit, updateEdit, useDraftStore } from '../../stores/draftStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useUploadStore } from '../../stores/uploadStore';
import { buildDraftFields, createEmptyValues } from '../../utils/draftValues';
import { ApiError } from '../../utils/errors';
import { deleteDraft, keepPhoneVersion, saveAsNewDraft, syncDraft } from '../draftSync';
import * as invoiceService from '../invoiceService';

jest.mock('../invoiceService');

const ID = 'invoice-1';
const emptyValues = createEmptyValues('2027-01-28');
const lostResponse = new ApiError({ code: 'server_unreachable' });

const sync = () => syncDraft(ID, jest.fn());
const changeValues = (changes) => updateEdit(ID, { values: { ...findEdit(ID).values, ...changes } });
const listUpdates = (name) => invoiceService.updateDraft.mock.calls.map(([, body]) => [body.version, body[name]]);

function createEdit(values, baseVersion = null) {
  return putEdit({
    id: ID,
    userId: 'user-1',
    values: { ...emptyValues, ...values },
    baseVersion,
    savedFields: baseVersion && buildDraftFields(emptyValues),
    unconfirmedFields: null,
    refusal: null,
  });
}

async function createConflict(code, details) {
  await createEdit({ amount: '2000' }, 3);
  invoiceService.updateDraft.mockRejectedValueOnce(new ApiError({ status: 409, code, details }));
  await expect(sync()).rejects.toMatchObject({ code });
}

async function readStoredIds() {
  return JSON.parse(await AsyncStorage.getItem('drafts')).state.edits.map(({ id }) => id);
}

beforeEach(() => {
  useDraftStore.setState({ edits: [] });
  useUploadStore.setState({ uploads: [] });
  useSessionStore.setState({ session: { token: 'token', userId: 'user-1' } });
  invoiceService.createDraft.mockResolvedValue({ version: 1 });
  invoiceService.updateDraft.mockImplementation(async (_id, { version }) => ({ version: version + 1 }));
});

it('keeps an edit on disk only until the server has it', async () => {
  await createEdit({ amount: '2000' });
  expect(await readStoredIds()).toEqual([ID]);

  await sync();

  expect(invoiceService.createDraft).toHaveBeenCalledWith(expect.objectContaining({ id: ID, amountCents: 200_000 }));
  expect(await readStoredIds()).toEqual([]);
});

it('keeps a synced edit on disk while a field holds what the rate confirmation said', async () => {
  await createEdit({ amount: '2000', origins: { amount: 'rateConfirmation' } });

  await sync();

  expect(await readStoredIds()).toEqual([ID]);
});

it('keeps text that it cannot send on disk', async () => {
  await createEdit({ amount: '123,00' });

  await sync();

  expect(await readStoredIds()).toEqual([ID]);
});

it('sends one request for simultaneous syncs', async () => {
  await createEdit({ amount: '2000' });

  await Promise.all([sync(), sync()]);

  expect(invoiceService.createDraft).toHaveBeenCalledTimes(1);
});

it('spends one attempt on all the syncs that wait for an unreachable server', async () => {
  await createEdit({ amount: '2000' });
  invoiceService.createDraft.mockRejectedValue(lostResponse);

  await Promise.allSettled([sync(), sync(), sync()]);

  expect(invoiceService.createDraft).toHaveBeenCalledTimes(1);
});

it('repeats a request whose response was lost before sending newer content', async () => {
  await createEdit({ amount: '2000' }, 3);
  invoiceService.updateDraft.mockRejectedValueOnce(lostResponse);
  await expect(sync()).rejects.toBe(lostResponse);
  await changeValues({ amount: '2100' });

  await sync();

  expect(listUpdates('amountCents')).toEqual([
    [3, 200_000],
    [3, 200_000],
    [4, 210_000],
  ]);
});

it('does not take over the version of a draft that was edited elsewhere after its creation', async () => {
  await createEdit({ amount: '2000' });
  invoiceService.createDraft.mockResolvedValue({ version: 5 });

  await sync();

  expect(findEdit(ID).baseVersion).toBe(1);
});

it('attaches a document only once it is uploaded', async () => {
  useUploadStore.setState({ uploads: [{ id: 'scan-1' }] });
  await createEdit({ amount: '2000', documentIds: ['scan-1'] }, 3);
  await sync();
  useUploadStore.setState({ uploads: [] });

  await sync();

  expect(listUpdates('documentIds')).toEqual([
    [3, []],
    [4, ['scan-1']],
  ]);
});

it('drops a deleted document and saves the rest', async () => {
  await createEdit({ amount: '2000', documentIds: ['deleted', 'kept'] }, 3);
  invoiceService.updateDraft.mockRejectedValueOnce(
    new ApiError({ status: 422, code: 'validation_failed', details: { missingDocumentIds: ['deleted'] } }),
  );

  await sync();

  expect(findEdit(ID).savedFields).toMatchObject({ amountCents: 200_000, documentIds: ['kept'] });
});

it("never sends one user's edit under another's session", async () => {
  await createEdit({ amount: '2000' });
  useSessionStore.setState({ session: { token: 'other-token', userId: 'user-2' } });

  await sync();

  expect(invoiceService.createDraft).not.toHaveBeenCalled();
  expect(isUnsynced(findEdit(ID))).toBe(true);
});

it('sends nothing more after a conflict', async () => {
  await createConflict('invoice_changed', { invoice: { version: 7 } });

  await expect(sync()).rejects.toMatchObject({ code: 'invoice_changed' });

  expect(invoiceService.updateDraft).toHaveBeenCalledTimes(1);
});

it("overwrites the server's version when the user keeps the phone's", async () => {
  await createConflict('invoice_changed', { invoice: { version: 7 } });

  await keepPhoneVersion(ID);
  await sync();

  expect(listUpdates('amountCents').at(-1)).toEqual([7, 200_000]);
});

it('moves the edit of a deleted draft to a new one', async () => {
  await createConflict('invoice_deleted');

  const newId = await saveAsNewDraft(ID);

  expect(useDraftStore.getState().edits).toMatchObject([{ id: newId, baseVersion: null, values: { amount: '2000' } }]);
});

it('deletes a draft that never left the phone without a request', async () => {
  await createEdit({ amount: '2000' });

  await deleteDraft(ID);

  expect(invoiceService.deleteDraft).not.toHaveBeenCalled();
  expect(findEdit(ID)).toBeUndefined();
});

it('keeps the edit when the deletion fails', async () => {
  await createEdit({ amount: '2000' }, 3);
  invoiceService.deleteDraft.mockRejectedValueOnce(lostResponse);

  await expect(deleteDraft(ID)).rejects.toBe(lostResponse);

  expect(findEdit(ID)).toBeDefined();
});
