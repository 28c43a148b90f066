import { ROUTES } from '../../constants/routes';
import { AboutScreen } from './AboutScreen';
import { BankAccountScreen } from './BankAccountScreen';
import { CloseAccountScreen } from './CloseAccountScreen';
import { CompanyScreen } from './CompanyScreen';
import { MoreScreen } from './MoreScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { ProfileScreen } from './ProfileScreen';
import { TeamScreen } from './TeamScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const settingsRoutes = [
  { name: ROUTES.More, component: MoreScreen },
  { name: ROUTES.Profile, component: ProfileScreen },
  { name: ROUTES.Notifications, component: NotificationsScreen },
  { name: ROUTES.About, component: AboutScreen },
  { name: ROUTES.CloseAccount, component: CloseAccountScreen, access: 'signedIn' },
  { name: ROUTES.Company, component: CompanyScreen, access: 'owner' },
  { name: ROUTES.BankAccount, component: BankAccountScreen, access: 'owner' },
  { name: ROUTES.Team, component: TeamScreen, access: 'owner' },
];
