import { ROUTES } from '../../constants/routes';
import { SupportScreen } from './SupportScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const supportRoutes = [{ name: ROUTES.Support, component: SupportScreen }];
