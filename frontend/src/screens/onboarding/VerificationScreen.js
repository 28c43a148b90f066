import { useTranslation } from 'react-i18next';

import { CompanyTable } from '../../components/account';
import { Banner, Button, Column, ErrorBanner, ListCard, ListRow, Screen } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useOpenBankForm } from '../../hooks/useCarrier';
import { OnboardingHero } from './OnboardingHero';

const STAGES = {
  bank: { icon: 'wallet-outline', doneStepCount: 1 },
  pending: { icon: 'hourglass-outline', doneStepCount: 2 },
  suspended: { icon: 'pause-circle-outline', doneStepCount: 2 },
  verified: { icon: 'shield-checkmark-outline', doneStepCount: 3 },
};

/** The onboarding steps after the company form: the bank account, then the staff's review. */
export function VerificationScreen({ navigation }) {
  const { t } = useTranslation();
  const { carrier, refetch } = useAccount();
  const openBankForm = useOpenBankForm();
  const stage = carrier.company.bankAccount ? carrier.status : 'bank';

  // This screen can be the first of the stack, so the tabs replace it.
  const resetToTab = (screen) => navigation.reset({ routes: [{ name: ROUTES.Tabs, params: { screen } }] });

  const mainAction = {
    bank: { label: t('settings.bank.add'), loading: openBankForm.isPending, onPress: () => openBankForm.mutate() },
    suspended: { label: t('funding.carrier.suspended.action'), onPress: () => navigation.navigate(ROUTES.Support) },
  }[stage];
  const exitAction = { label: t(`onboarding.stages.${stage}.exit`), onPress: () => resetToTab(ROUTES.Funding) };
  const footer = mainAction ? (
    <Column gap="xs">
      <Button {...mainAction} />
      <Button {...exitAction} variant="text" size="small" />
    </Column>
  ) : (
    <Button {...exitAction} />
  );

  return (
    <Screen
      darkHeader
      header={
        <OnboardingHero
          {...STAGES[stage]}
          title={t(`onboarding.stages.${stage}.title`)}
          message={t(`onboarding.stages.${stage}.message`)}
        />
      }
      footer={footer}
      onRefresh={refetch}
    >
      <ErrorBanner error={openBankForm.error} />
      {stage === 'bank' ? <Banner icon="lock-closed-outline">{t('settings.bank.privacy')}</Banner> : null}
      <CompanyTable title={t('onboarding.whatYouSent')} carrier={carrier} showBankAccount />
      {stage === 'pending' ? (
        <ListCard title={t('onboarding.whileYouWait')}>
          <ListRow
            icon="water-outline"
            tone="success"
            title={t('onboarding.findDiesel.title')}
            subtitle={t('onboarding.findDiesel.subtitle')}
            onPress={() => resetToTab(ROUTES.Fuel)}
          />
          <ListRow
            icon="scan-outline"
            title={t('onboarding.scanPaperwork.title')}
            subtitle={t('onboarding.scanPaperwork.subtitle')}
            onPress={() => resetToTab(ROUTES.Documents)}
          />
        </ListCard>
      ) : null}
      {carrier.status === 'pending' ? (
        <Button
          label={t('onboarding.correction.link')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate(ROUTES.CompanyCorrection)}
        />
      ) : null}
    </Screen>
  );
}
