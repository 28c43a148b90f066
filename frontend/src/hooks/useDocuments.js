import { keepPreviousData, useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { printDocument, shareDocument } from '../services/documentExport';
import * as documentService from '../services/documentService';
import { deleteUpload } from '../services/uploadQueue';
import { findUpload, updateUpload } from '../stores/uploadStore';
import { filterDocumentGroups, mergeDocumentGroups, parseDocumentSearch } from '../utils/documentGroups';
import { matchesLoad, mergeLoadChoices } from '../utils/loadChoices';
import { prependItem } from '../utils/pagedData';
import { useAccount } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { listCachedItems, usePagedQuery } from './usePagedQuery';
import { useUpload, useUploads } from './useUploadQueue';

const LISTS_KEY = ['documents', 'list'];
const getListKey = (search) => [...LISTS_KEY, search];
const getDetailKey = (documentId) => ['documents', 'detail', documentId];

function invalidateDocuments(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['invoices'] });
  return queryClient.invalidateQueries({ queryKey: ['documents'] });
}

/** Shows a confirmed upload in the list before the refetch ends, so that its row never disappears. */
export function cacheUploadedDocument(queryClient, document) {
  queryClient.setQueryData(getDetailKey(document.id), document);
  queryClient.setQueryData(getListKey({}), (data) =>
    prependItem(data, { loadRef: document.loadRef, documents: [document] }),
  );
  invalidateDocuments(queryClient);
}

/** Starts from the copy in a cached list, so that a listed document opens offline. */
function createDetailOptions(queryClient, documentId) {
  return {
    queryKey: getDetailKey(documentId),
    queryFn: () => documentService.getDocument(documentId),
    initialData: () =>
      listCachedItems(queryClient, LISTS_KEY)
        .flatMap((group) => group.documents)
        .find(({ id }) => id === documentId),
    initialDataUpdatedAt: 0,
  };
}

/** The server's documents and the phone's uploads, grouped by load. Offline, it searches the cached list. */
export function useDocumentGroups(searchText = '') {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploads = useUploads();
  const debouncedText = useDebouncedValue(searchText);
  const search = useMemo(
    () =>
      parseDocumentSearch(debouncedText, (type) => [t(`documents.types.${type}`), t(`documents.shortTypes.${type}`)]),
    [debouncedText, t],
  );
  const serverSearch = isOnline ? search : {};
  const query = usePagedQuery({
    queryKey: getListKey(serverSearch),
    fetchPage: (cursor) => documentService.listDocumentGroups({ ...serverSearch, cursor }),
    placeholderData: keepPreviousData,
    meta: { persist: !serverSearch.q && !serverSearch.type },
  });

  const groups = useMemo(() => {
    const allGroups = mergeDocumentGroups(query.data ?? [], uploads);
    // The server has already filtered its own documents, by more fields than the phone knows.
    const serverIds = isOnline ? (query.data ?? []).flatMap((group) => group.documents.map(({ id }) => id)) : [];
    return filterDocumentGroups(allGroups, search, new Set(serverIds));
  }, [query.data, uploads, search, isOnline]);

  return { query, groups, isSearching: Boolean(search.q || search.type) };
}

/** A query whose `data` is the upload while the phone still holds it, and then the server's document. */
export function useDocument(documentId) {
  const upload = useUpload(documentId);
  const query = useQuery({ ...createDetailOptions(useQueryClient(), documentId), enabled: !upload });
  return upload ? { data: upload } : query;
}

/** The documents of `documentIds`, in that order, without those that are still loading or were deleted. */
export function useDocumentsById(documentIds) {
  const queryClient = useQueryClient();
  const uploads = useUploads();
  const findById = (documentId) => uploads.find(({ id }) => id === documentId);
  const queries = useQueries({
    queries: documentIds.map((id) => ({ ...createDetailOptions(queryClient, id), enabled: !findById(id) })),
  });

  return documentIds
    .map((id, index) => findById(id) ?? (queries[index].error?.status === 404 ? undefined : queries[index].data))
    .filter(Boolean);
}

export function useDocumentSuggestions(documentId, { enabled = true } = {}) {
  return useQuery({
    queryKey: ['documents', 'suggestions', documentId],
    queryFn: () => documentService.getSuggestions(documentId),
    enabled: enabled && Boolean(documentId),
  });
}

/** The loads that a document can be tagged with: those of the phone's uploads, then the server's. */
export function useLoadChoices(searchText = '') {
  const isOnline = useIsOnline();
  const uploads = useUploads();
  const { carrier } = useAccount();
  const q = useDebouncedValue(isOnline ? searchText.trim() : '');
  const { data: serverLoads = [] } = useQuery({
    queryKey: ['documents', 'loads', q],
    queryFn: () => documentService.listLoadChoices(q),
    enabled: Boolean(carrier),
    placeholderData: keepPreviousData,
    meta: { persist: !q },
  });

  return mergeLoadChoices(serverLoads, uploads).filter((load) => matchesLoad(load, searchText));
}

export function useRetagDocument() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ id, type, loadRef }) {
      if (findUpload(id)) return updateUpload(id, { type, loadRef });
      queryClient.setQueryData(getDetailKey(id), await documentService.retagDocument(id, { type, loadRef }));
      return invalidateDocuments(queryClient);
    },
  });
}

export function useDeleteDocument() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => (findUpload(id) ? deleteUpload(id) : documentService.deleteDocument(id)),
    onSuccess() {
      invalidateDocuments(queryClient);
    },
  });
}

function useExportMutation(exportDocument) {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (document) =>
      exportDocument(document, [t(`documents.types.${document.type}`), document.loadRef].filter(Boolean).join(' ')),
  });
}

export function useShareDocument() {
  return useExportMutation(shareDocument);
}

export function usePrintDocument() {
  return useExportMutation(printDocument);
}

/** An image source for one page of a document on the server. It keeps its identity, so the image loads once. */
export function usePageImageSource(documentId, pageNumber, size) {
  return useMemo(
    () => documentService.getPageImageSource(documentId, pageNumber, size),
    [documentId, pageNumber, size],
  );
}
