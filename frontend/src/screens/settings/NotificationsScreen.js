import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner, ListCard, Screen, ScreenHeader, SwitchRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useUpdateProfile } from '../../hooks/useProfile';

const NOTIFICATIONS = [
  { kind: 'invoice_funded', icon: 'cash-outline', tone: 'success', isOwnerOnly: true },
  { kind: 'invoice_rejected', icon: 'alert-circle-outline', tone: 'error', isOwnerOnly: true },
  { kind: 'payout_returned', icon: 'return-down-back-outline', tone: 'warning', isOwnerOnly: true },
  { kind: 'card_declined', icon: 'card-outline', tone: 'warning', isOwnerOnly: true },
  { kind: 'support_reply', icon: 'chatbubbles-outline', tone: 'info', isOwnerOnly: false },
];

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { user, isOwner, refetch } = useAccount();
  const updateProfile = useUpdateProfile();
  const mutedKinds = updateProfile.isPending ? updateProfile.variables.mutedNotifications : user.mutedNotifications;

  function setNotification(kind, isOn) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    updateProfile.mutate({ mutedNotifications: isOn ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.notifications.title')} subtitle={user.email} />}
      onRefresh={refetch}
    >
      <ErrorBanner error={updateProfile.error} title={t('settings.notSaved')} />
      <ListCard title={t('settings.notifications.emailMeWhen')}>
        {NOTIFICATIONS.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly).map(({ kind, icon, tone }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            tone={tone}
            title={t(`settings.notifications.kinds.${kind}`)}
            value={!mutedKinds.includes(kind)}
            onValueChange={(isOn) => setNotification(kind, isOn)}
          />
        ))}
      </ListCard>
      <Banner icon="shield-checkmark-outline">{t('settings.notifications.always')}</Banner>
    </Screen>
  );
}
