import { useTranslation } from 'react-i18next';

import { Button, Column, confirmAction, Icon, Row, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { retryMessage } from '../../hooks/useSupportOutbox';
import { useUpload } from '../../hooks/useUploadQueue';
import { retryUpload } from '../../services/uploadQueue';
import { removeUnsentMessage } from '../../stores/supportOutboxStore';
import { getCodeMessage } from '../../utils/errors';

function FailedStatus({ message, cause, onRetry }) {
  const { t } = useTranslation();

  async function deleteMessage() {
    const isConfirmed = await confirmAction({
      title: t('support.deleteTitle'),
      message: t('support.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) removeUnsentMessage(message.id);
  }

  return (
    <Column gap="xs" align="flex-end">
      <Text variant="caption" color="error" align="right" role="alert">
        {t('support.notSent', { cause })}
      </Text>
      <Row gap="xs">
        <Button label={t('common.delete')} variant="text" tone="neutral" size="pill" onPress={deleteMessage} />
        {onRetry ? (
          <Button label={t('common.retry')} icon="refresh" variant="tonal" tone="error" size="pill" onPress={onRetry} />
        ) : null}
      </Row>
    </Column>
  );
}

/** What stands under an outbox message in place of its time. */
export function UnsentStatus({ message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const upload = useUpload(message.documentId);

  if (message.errorCode) {
    return (
      <FailedStatus message={message} cause={getCodeMessage(message.errorCode)} onRetry={() => retryMessage(message)} />
    );
  }
  if (upload?.uploadState === 'failed') {
    const onRetry = upload.refusalCode ? undefined : () => retryUpload(upload.id);
    return <FailedStatus message={message} cause={t('support.uploadFailed')} onRetry={onRetry} />;
  }
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={14} />
      <Text variant="caption">{t(isOnline ? 'support.sending' : 'support.waitingForSignal')}</Text>
    </Row>
  );
}
