import { ROUTES } from '../../constants/routes';
import { CodeEntryScreen } from './CodeEntryScreen';
import { SignInScreen } from './SignInScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const authRoutes = [
  { name: ROUTES.SignIn, component: SignInScreen, access: 'signedOut' },
  { name: ROUTES.CodeEntry, component: CodeEntryScreen, access: 'signedOut' },
];
