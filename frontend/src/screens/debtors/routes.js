import { ROUTES } from '../../constants/routes';
import { CreditCheckScreen } from './CreditCheckScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const debtorsRoutes = [{ name: ROUTES.CreditCheck, component: CreditCheckScreen, access: 'owner' }];
