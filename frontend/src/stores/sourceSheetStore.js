import { create } from 'zustand';

/** The state of `DocumentSourceSheet`. */
export const useSourceSheetStore = create(() => ({ isVisible: false, request: null }));

/**
 * Asks where a document should come from.
 *
 * @param {string} [options.type] The type that is being added.
 * @param {string} [options.loadRef] Its load, whose existing documents are offered first.
 * @param {string[]} options.sources
 * @param {boolean} [options.allowsExisting] Also offers documents that are already saved.
 * @param {'camera_denied' | 'scanner_unavailable'} [options.scannerProblem]
 * @returns {Promise<{ source: string } | { documentId: string } | null>} Null if the user closes the sheet.
 */
export function chooseDocumentSource(options) {
  useSourceSheetStore.getState().request?.resolve(null);
  return new Promise((resolve) => useSourceSheetStore.setState({ isVisible: true, request: { ...options, resolve } }));
}

export function closeSourceSheet(choice = null) {
  useSourceSheetStore.setState({ isVisible: false });
  useSourceSheetStore.getState().request?.resolve(choice);
}
