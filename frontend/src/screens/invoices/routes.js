import { ROUTES } from '../../constants/routes';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoicesScreen } from './InvoicesScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const invoicesRoutes = [
  { name: ROUTES.Invoices, component: InvoicesScreen },
  { name: ROUTES.InvoiceDetail, component: InvoiceDetailScreen },
];
