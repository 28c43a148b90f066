import { ROUTES } from '../../constants/routes';
import { PayoutDetailScreen } from './PayoutDetailScreen';
import { PayoutsScreen } from './PayoutsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const payoutsRoutes = [
  { name: ROUTES.Payouts, component: PayoutsScreen, access: 'owner' },
  { name: ROUTES.PayoutDetail, component: PayoutDetailScreen, access: 'owner' },
];
