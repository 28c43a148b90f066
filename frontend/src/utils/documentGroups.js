import { DOCUMENT_TYPES, PDF_MEDIA_TYPE } from '../constants/documents';
import { matchesLoad } from './loadChoices';
import { normalizeLoadRef } from './typedValues';

const MIN_TYPE_SEARCH_LENGTH = 3;

/** Gives an upload the fields of a server document. The phone does not count the pages of a PDF. */
export function convertUploadToDocument(upload, activeUploadId) {
  return {
    ...upload,
    uploadState: upload.id === activeUploadId && upload.uploadState === 'queued' ? 'uploading' : upload.uploadState,
    pages: upload.mediaType === PDF_MEDIA_TYPE ? null : upload.files.length,
    uploadedBy: upload.userId,
    isAttached: false,
  };
}

/**
 * Merges the phone's uploads into the server's groups: one group per load, each document once, and
 * the groups with uploads first. Neighbouring documents with no load share a group.
 */
export function mergeDocumentGroups(serverGroups, uploads) {
  const uploadGroups = [...uploads].reverse().map((upload) => ({ loadRef: upload.loadRef, documents: [upload] }));
  const groupsByKey = new Map();
  const seenIds = new Set();
  let previousKey = null;

  for (const group of [...uploadGroups, ...serverGroups]) {
    const documents = group.documents.filter(({ id }) => !seenIds.has(id));
    documents.forEach(({ id }) => seenIds.add(id));
    if (documents.length === 0) continue;

    const untaggedKey = previousKey?.startsWith('untagged:') ? previousKey : `untagged:${documents[0].id}`;
    const key = group.loadRef ? normalizeLoadRef(group.loadRef) : untaggedKey;
    const earlierDocuments = groupsByKey.get(key)?.documents ?? [];
    groupsByKey.set(key, { ...group, key, documents: [...earlierDocuments, ...documents] });
    previousKey = key;
  }
  return [...groupsByKey.values()];
}

/** Returns `{ type }` if `text` starts one of a type's names, and otherwise `{ q }`, or `{}` for blank text. */
export function parseDocumentSearch(text, getTypeNames) {
  const query = text.trim().toLowerCase();
  if (!query) return {};

  const startsName = (type) => getTypeNames(type).some((name) => name.toLowerCase().startsWith(query));
  const type = query.length >= MIN_TYPE_SEARCH_LENGTH ? DOCUMENT_TYPES.find(startsName) : undefined;
  return type ? { type } : { q: query };
}

/** The server's search, for what the phone holds. The documents of `matchedIds` always stay. */
export function filterDocumentGroups(groups, { q, type }, matchedIds = new Set()) {
  const isMatch = (document, group) =>
    matchedIds.has(document.id) || ((!q || matchesLoad(group, q)) && (!type || document.type === type));

  return groups
    .map((group) => ({ ...group, documents: group.documents.filter((document) => isMatch(document, group)) }))
    .filter((group) => group.documents.length > 0);
}

/** One list item per group heading and per document. */
export function flattenDocumentGroups(groups) {
  return groups.flatMap((group) => [
    { id: `group:${group.key}`, group },
    ...group.documents.map((document, index) => ({
      id: document.id,
      document,
      isFirst: index === 0,
      isLast: index === group.documents.length - 1,
    })),
  ]);
}

/** Returns `{ document, group }` for each usable document of `type`: the load's own, then unattached ones. */
export function listAttachableDocuments(groups, { type, loadRef }) {
  const loadKey = normalizeLoadRef(loadRef ?? '');
  const getRank = ({ document, group }) => (group.key === loadKey ? 0 : 1 + Number(document.isAttached));

  return groups
    .flatMap((group) => group.documents.map((document) => ({ document, group })))
    .filter(({ document }) => (!type || document.type === type) && document.uploadState !== 'editing')
    .filter(({ document }) => !document.refusalCode)
    .sort((a, b) => getRank(a) - getRank(b));
}
