import { ROUTES } from '../../constants/routes';
import { FuelPlanScreen } from './FuelPlanScreen';
import { FuelRouteScreen } from './FuelRouteScreen';
import { FuelScreen } from './FuelScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const fuelRoutes = [
  { name: ROUTES.Fuel, component: FuelScreen },
  { name: ROUTES.FuelRoute, component: FuelRouteScreen, options: { animation: 'slide_from_bottom' } },
  { name: ROUTES.FuelPlan, component: FuelPlanScreen },
];
