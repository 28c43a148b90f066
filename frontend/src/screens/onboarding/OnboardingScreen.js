import { useTranslation } from 'react-i18next';

import { useConfirmedSignOut } from '../../components/account';
import { UnsentDocumentsCard } from '../../components/documents';
import { Banner, Button, Column, ErrorBanner, Logo, Row, Screen, TabHeader, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useReceivedInvitations } from '../../hooks/useTeam';
import { CompanyFields } from './CompanyFields';
import { InvitationCard } from './InvitationCard';
import { OnboardingHero } from './OnboardingHero';
import { useCompanyForm } from './useCompanyForm';

function AccountLinks({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Column>
      <Text variant="secondary" align="center">
        {t('onboarding.signedInAs', { email: user.email })}
      </Text>
      <Row gap="xs" justify="center" wrap>
        <Button label={t('common.signOut')} variant="text" size="small" onPress={confirmSignOut} />
        <Button
          label={t('settings.deleteAccount.title')}
          variant="text"
          size="small"
          onPress={() => navigation.navigate(ROUTES.CloseAccount)}
        />
      </Row>
    </Column>
  );
}

/** The first screen of a user with no carrier: their invitations, or else the company form. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const invitationsQuery = useReceivedInvitations();
  const { form, submitForm, isSaving, error } = useCompanyForm();

  if (invitationsQuery.data?.length > 0) {
    return (
      <Screen
        header={<TabHeader leading={<Logo />} title={t('onboarding.invitation.header')} />}
        onRefresh={invitationsQuery.refetch}
      >
        {invitationsQuery.data.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        <UnsentDocumentsCard />
        <AccountLinks navigation={navigation} />
      </Screen>
    );
  }

  return (
    <Screen
      darkHeader
      header={<OnboardingHero icon="business-outline" title={t('onboarding.company.title')} doneStepCount={0} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.continue')} loading={isSaving} onPress={submitForm} />
        </>
      }
      offlineMessage={t('onboarding.offline')}
      onRefresh={invitationsQuery.refetch}
    >
      <UnsentDocumentsCard />
      <CompanyFields form={form} />
      <Banner icon="people-outline">{t('onboarding.company.driverNote')}</Banner>
      <AccountLinks navigation={navigation} />
    </Screen>
  );
}
