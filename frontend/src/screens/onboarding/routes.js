import { ROUTES } from '../../constants/routes';
import { CompanyCorrectionScreen } from './CompanyCorrectionScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { VerificationScreen } from './VerificationScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const onboardingRoutes = [
  { name: ROUTES.Onboarding, component: OnboardingScreen, access: 'noCarrier' },
  { name: ROUTES.Verification, component: VerificationScreen, access: 'owner' },
  { name: ROUTES.CompanyCorrection, component: CompanyCorrectionScreen, access: 'owner' },
];
