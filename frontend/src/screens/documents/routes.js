import { ROUTES } from '../../constants/routes';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { TagScanScreen } from './TagScanScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const documentsRoutes = [
  { name: ROUTES.Documents, component: DocumentsScreen },
  { name: ROUTES.TagScan, component: TagScanScreen, options: { animation: 'slide_from_bottom' } },
  { name: ROUTES.DocumentViewer, component: DocumentViewerScreen },
];
