import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { showErrorToast } from '../components/ui';
import { PDF_MEDIA_TYPE } from '../constants/documents';
import { ROUTES } from '../constants/routes';
import { captureFiles } from '../services/captureService';
import { addPages, createUpload, enqueueUpload, waitUntilSaved } from '../services/uploadQueue';
import { chooseDocumentSource } from '../stores/sourceSheetStore';
import { ApiError } from '../utils/errors';
import { cleanLoadRef } from '../utils/loadChoices';
import { useUploadAccount } from './useUploadQueue';

const IMAGE_SOURCES = ['scanner', 'photos'];
const ALL_SOURCES = [...IMAGE_SOURCES, 'pdf'];
const SCANNER_PROBLEMS = ['camera_denied', 'scanner_unavailable'];

/** Resolves with captured files, `{ documentId }` or null. If the scanner cannot open, it offers the other sources. */
async function obtainFiles(source, sheetOptions) {
  const choice = source ? { source } : await chooseDocumentSource(sheetOptions);
  if (!choice?.source) return choice;

  try {
    return await captureFiles(choice.source);
  } catch (error) {
    if (!SCANNER_PROBLEMS.includes(error.code)) throw error;
    return obtainFiles(undefined, { ...sheetOptions, scannerProblem: error.code });
  }
}

/** Returns a function that runs one capture at a time, and resolves with null after showing a failure. */
function useCaptureGuard() {
  const isCapturingRef = useRef(false);

  return async function runCapture(capture) {
    if (isCapturingRef.current) return null;
    isCapturingRef.current = true;
    try {
      return await capture();
    } catch (error) {
      showErrorToast(error instanceof ApiError ? error : { code: 'capture_failed' });
      return null;
    } finally {
      isCapturingRef.current = false;
    }
  };
}

/**
 * Returns `captureDocument(options)`, which resolves with the id of a queued or existing document, or
 * with null if the user cancels. It works offline, and the id stays the same after the upload.
 *
 * - `type`, `loadRef`: the tags. Without a `type`, the user chooses both, starting from `defaultType`.
 * - `source`: `scanner`, `photos` or `pdf`. Without it, the user chooses among `sources`.
 * - `allowsExisting`: also offers documents that are already saved.
 */
export function useDocumentCapture() {
  const navigation = useNavigation();
  const account = useUploadAccount();
  const runCapture = useCaptureGuard();

  async function captureDocument({ type, defaultType, loadRef, source, sources = ALL_SOURCES, allowsExisting }) {
    const capture = await obtainFiles(source, { type, loadRef, sources, allowsExisting });
    if (!capture?.uris) return capture?.documentId ?? null;

    const isPdf = capture.mediaType === PDF_MEDIA_TYPE;
    const tags = { type: type ?? defaultType ?? (isPdf ? 'rate_confirmation' : 'bol'), loadRef: cleanLoadRef(loadRef) };
    const uploadId = await createUpload({ account, ...capture, ...tags });
    if (isPdf && type) {
      await enqueueUpload(uploadId);
      return uploadId;
    }
    navigation.navigate(ROUTES.TagScan, { uploadId, hasFixedTags: Boolean(type) });
    return (await waitUntilSaved(uploadId)) ? uploadId : null;
  }

  return (options = {}) => runCapture(() => captureDocument(options));
}

/**
 * Returns `capturePages({ source, replacesPages })` for an upload that is being edited.
 * It resolves with whether it added any.
 */
export function usePageCapture(uploadId) {
  const runCapture = useCaptureGuard();

  return ({ source, replacesPages } = {}) =>
    runCapture(async () => {
      const capture = await obtainFiles(source, { sources: IMAGE_SOURCES, isAddingPages: true });
      if (capture) await addPages(uploadId, capture.uris, { replacesPages });
      return Boolean(capture);
    });
}
