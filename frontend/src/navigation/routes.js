import { authRoutes } from '../screens/auth/routes';
import { debtorsRoutes } from '../screens/debtors/routes';
import { documentsRoutes } from '../screens/documents/routes';
import { fuelRoutes } from '../screens/fuel/routes';
import { fuelCardRoutes } from '../screens/fuelCard/routes';
import { fundingRoutes } from '../screens/funding/routes';
import { invoiceFormRoutes } from '../screens/invoiceForm/routes';
import { invoicesRoutes } from '../screens/invoices/routes';
import { loadsRoutes } from '../screens/loads/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { payoutsRoutes } from '../screens/payouts/routes';
import { reportsRoutes } from '../screens/reports/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { supportRoutes } from '../screens/support/routes';

/**
 * @typedef {object} Route
 * @property {string} name A value of `ROUTES`. The five tab names become tabs; the rest are pushed over them.
 * @property {React.ComponentType} component
 * @property {'signedOut' | 'noCarrier' | 'signedIn' | 'member' | 'owner'} [access] Who has the route.
 *   The default, `member`, is an owner or a driver of a carrier.
 * @property {object} [options] Native stack options. A task uses `animation: 'slide_from_bottom'`, not a
 *   native modal, which on iOS would cover the app's sheets and dialogs.
 */

/** @type {Route[]} A user without tabs starts on the first route that they have. */
const ALL_ROUTES = [
  ...authRoutes,
  ...onboardingRoutes,
  ...fundingRoutes,
  ...invoicesRoutes,
  ...invoiceFormRoutes,
  ...debtorsRoutes,
  ...documentsRoutes,
  ...fuelRoutes,
  ...fuelCardRoutes,
  ...loadsRoutes,
  ...payoutsRoutes,
  ...reportsRoutes,
  ...supportRoutes,
  ...settingsRoutes,
];

function getAccessLevels(account) {
  if (!account) return ['signedOut'];
  if (!account.carrier) return ['signedIn', 'noCarrier'];
  return account.user.role === 'owner' ? ['signedIn', 'member', 'owner'] : ['signedIn', 'member'];
}

/** The routes of `account`, which is null while signed out. */
export function getRoutes(account) {
  const accessLevels = getAccessLevels(account);
  return ALL_ROUTES.filter(({ access = 'member' }) => accessLevels.includes(access));
}
