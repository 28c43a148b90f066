import { useTranslation } from 'react-i18next';

import { Button, Column, confirmAction, EmptyState, ErrorBanner } from '../../components/ui';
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
    <EmptyState
      icon="people-outline"
      title={t('onboarding.invitation.title', { carrierName })}
      message={t('onboarding.invitation.message', { ownerName: ownerName ?? carrierName })}
    >
      <Column gap="md">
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
    </EmptyState>
  );
}
