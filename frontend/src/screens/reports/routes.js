import { ROUTES } from '../../constants/routes';
import { ReportsScreen } from './ReportsScreen';
import { YearStatementScreen } from './YearStatementScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const reportsRoutes = [
  { name: ROUTES.Reports, component: ReportsScreen, access: 'owner' },
  { name: ROUTES.YearStatement, component: YearStatementScreen, access: 'owner' },
];
