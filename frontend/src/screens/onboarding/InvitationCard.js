import { useTranslation } from 'react-i18next';

import { Button, Card, Column, confirmAction, ErrorBanner, Monogram, Text } from '../../components/ui';
import { useAcceptInvitation, useDeclineInvitation } from '../../hooks/useTeam';

export function InvitationCard({ invitation: { id, carrierName, ownerName } }) {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useDeclineInvitation();

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: t('onboarding.invitation.declineTitle'),
      message: t('onboarding.invitation.declineMessage', { carrierName }),
      confirmLabel: t('onboarding.invitation.decline'),
      destructive: true,
    });
    if (isConfirmed) declineInvitation.mutate(id);
  }

  return (
    <Card>
      <Column gap="md">
        <Column gap="sm" align="center">
          <Monogram name={carrierName} tone="info" size={72} round />
          <Text variant="title" align="center">
            {t('onboarding.invitation.title', { carrierName })}
          </Text>
          <Text color="textSecondary" align="center">
            {t('onboarding.invitation.message', { ownerName: ownerName ?? carrierName })}
          </Text>
        </Column>
        <ErrorBanner error={acceptInvitation.error ?? declineInvitation.error} />
        <Button
          label={t('onboarding.invitation.accept')}
          loading={acceptInvitation.isPending}
          onPress={() => acceptInvitation.mutate(id)}
        />
        <Button
          label={t('onboarding.invitation.decline')}
          variant="secondary"
          loading={declineInvitation.isPending}
          onPress={confirmDecline}
        />
      </Column>
    </Card>
  );
}
