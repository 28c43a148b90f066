import { CommonActions } from '@react-navigation/native';

import { ROUTES } from '../../constants/routes';

const FLOW_ROUTE_NAMES = [ROUTES.InvoiceForm, ROUTES.InvoiceChoice];

/** The stack without the form and choice screens at its top, and without the detail screen of `invoiceId`. */
function removeFlowRoutes(routes, invoiceId) {
  const { name, params } = routes.at(-1);
  const isDetail = name === ROUTES.InvoiceDetail && params.invoiceId === invoiceId;
  return FLOW_ROUTE_NAMES.includes(name) || isDetail ? removeFlowRoutes(routes.slice(0, -1), invoiceId) : routes;
}

function resetStack(navigation, getRoutes) {
  navigation.dispatch((state) => {
    const routes = getRoutes(state.routes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Returns to where the form was opened from. The detail screen of `deletedInvoiceId` closes too. */
export function leaveInvoiceFlow(navigation, deletedInvoiceId) {
  resetStack(navigation, (routes) => removeFlowRoutes(routes, deletedInvoiceId));
}

/** Replaces the form and the choice step with the invoice's detail, so that Back does not return to them. */
export function showInvoiceDetail(navigation, invoiceId, params) {
  resetStack(navigation, (routes) => [
    ...removeFlowRoutes(routes, invoiceId),
    { name: ROUTES.InvoiceDetail, params: { invoiceId, ...params } },
  ]);
}
