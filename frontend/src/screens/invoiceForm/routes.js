import { ROUTES } from '../../constants/routes';
import { BatchSubmitScreen } from './BatchSubmitScreen';
import { InvoiceChoiceScreen } from './InvoiceChoiceScreen';
import { InvoiceFormScreen } from './InvoiceFormScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const invoiceFormRoutes = [
  {
    name: ROUTES.InvoiceForm,
    component: InvoiceFormScreen,
    access: 'owner',
    options: { animation: 'slide_from_bottom' },
  },
  { name: ROUTES.InvoiceChoice, component: InvoiceChoiceScreen, access: 'owner' },
  { name: ROUTES.BatchSubmit, component: BatchSubmitScreen, access: 'owner' },
];
