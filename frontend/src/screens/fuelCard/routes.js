import { ROUTES } from '../../constants/routes';
import { CardControlsScreen } from './CardControlsScreen';
import { FuelCardScreen } from './FuelCardScreen';
import { IftaScreen } from './IftaScreen';
import { RequestCardScreen } from './RequestCardScreen';
import { SavingsScreen } from './SavingsScreen';
import { TransactionScreen } from './TransactionScreen';
import { TransactionsScreen } from './TransactionsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const fuelCardRoutes = [
  { name: ROUTES.FuelCard, component: FuelCardScreen },
  { name: ROUTES.FuelCardControls, component: CardControlsScreen, access: 'owner' },
  { name: ROUTES.RequestFuelCard, component: RequestCardScreen, access: 'owner' },
  { name: ROUTES.FuelTransactions, component: TransactionsScreen },
  { name: ROUTES.FuelTransaction, component: TransactionScreen },
  { name: ROUTES.FuelSavings, component: SavingsScreen },
  { name: ROUTES.Ifta, component: IftaScreen, access: 'owner' },
];
