import { ROUTES } from '../../constants/routes';
import { FundingScreen } from './FundingScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const fundingRoutes = [{ name: ROUTES.Funding, component: FundingScreen }];
