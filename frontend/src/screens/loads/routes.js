import { ROUTES } from '../../constants/routes';
import { LoadDetailScreen } from './LoadDetailScreen';
import { LoadsScreen } from './LoadsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const loadsRoutes = [
  { name: ROUTES.Loads, component: LoadsScreen },
  { name: ROUTES.LoadDetail, component: LoadDetailScreen },
];
