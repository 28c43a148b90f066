export { confirmDeletion } from './confirmDeletion';
export { DocumentRow } from './DocumentRow';
export { DocumentSourceSheet } from './DocumentSourceSheet';
export { DocumentThumbnail } from './DocumentThumbnail';
export { DocumentPage, StoredPage } from './PageImage';
export { UnsentDocumentsCard } from './UnsentDocumentsCard';
export { useDocumentStatus } from './useDocumentStatus';
