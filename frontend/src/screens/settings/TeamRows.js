import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusBadge } from '../../components/account';
import {
  Badge,
  Button,
  Column,
  confirmAction,
  IconButton,
  ListRow,
  Monogram,
  Row,
  showErrorToast,
  showToast,
  Text,
} from '../../components/ui';
import { INVITATION_STATUS_BADGES } from '../../constants/accountStatus';
import { useCancelInvitation, useRemoveDriver, useSendInvitation } from '../../hooks/useTeam';
import { spacing } from '../../theme';

function EmailLine({ email }) {
  return (
    <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
      {email}
    </Text>
  );
}

export function MemberRow({ member }) {
  const { t } = useTranslation();
  const removeDriver = useRemoveDriver();
  const name = member.name ?? member.email;
  const isOwner = member.role === 'owner';

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('settings.team.removeTitle', { name }),
      message: t('settings.team.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) removeDriver.mutate(member.id, { onError: showErrorToast });
  }

  return (
    <ListRow
      leading={<Monogram name={name} tone={isOwner ? 'info' : 'neutral'} round />}
      title={name}
      trailing={isOwner && <Badge label={t('settings.roles.owner')} tone="info" showDot={false} />}
      action={
        !isOwner && (
          <IconButton
            icon="person-remove-outline"
            variant="plain"
            color="error"
            label={t('settings.team.remove', { name })}
            disabled={removeDriver.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    >
      {member.name ? <EmailLine email={member.email} /> : null}
    </ListRow>
  );
}

export function InvitationRow({ invitation: { id, email, name, status } }) {
  const { t } = useTranslation();
  const sendInvitation = useSendInvitation();
  const cancelInvitation = useCancelInvitation();

  function resendInvitation() {
    const onSuccess = () => showToast(t('settings.team.invitationSent'));
    sendInvitation.mutate({ email }, { onSuccess, onError: showErrorToast });
  }

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('settings.team.cancelTitle'),
      message: t('settings.team.cancelMessage', { email }),
      confirmLabel: t('settings.team.cancel'),
      cancelLabel: t('settings.team.keep'),
      destructive: true,
    });
    if (isConfirmed) cancelInvitation.mutate(id, { onError: showErrorToast });
  }

  return (
    <Column>
      <ListRow
        icon="mail-outline"
        tone="neutral"
        title={name ?? email}
        trailing={<StatusBadge badge={INVITATION_STATUS_BADGES[status]} />}
      >
        {name ? <EmailLine email={email} /> : null}
      </ListRow>
      <Row gap="sm" wrap style={styles.actions}>
        <Button
          label={t('settings.team.resend')}
          variant="tonal"
          size="small"
          loading={sendInvitation.isPending}
          onPress={resendInvitation}
        />
        <Button
          label={t('settings.team.cancel')}
          variant="text"
          tone="error"
          size="small"
          loading={cancelInvitation.isPending}
          onPress={confirmCancellation}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
