import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, Row, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { createStyles, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { InvoiceCard, UnsentInvoiceCard } from './InvoiceCard';
import { MessageBubble } from './MessageBubble';
import { RequestCard } from './RequestCard';
import { UnsentStatus } from './UnsentStatus';

function UnreadDivider() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row>
      <View style={styles.rule} />
      <Text variant="label" color="primary">
        {t('support.unread')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

function OpenInvoiceButton({ invoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Button
      label={t('support.openInvoice', { number: invoice.number ?? '' })}
      icon="receipt-outline"
      variant="secondary"
      size="pill"
      style={styles.invoiceButton}
      onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
    />
  );
}

/** One row of `buildThreadRows`, with the day and unread dividers that go above it. */
export function MessageRow({ message }) {
  const styles = useStyles();
  const { formatFullDate, formatTime } = useDates();
  const { at, fromStaff, invoice, invoiceId, isUnsent } = message;

  return (
    <Column gap="sm" style={styles.row}>
      {message.startsDay ? (
        <Text variant="captionStrong" color="textSecondary" align="center" role="heading">
          {formatFullDate(at)}
        </Text>
      ) : null}
      {message.startsUnread ? <UnreadDivider /> : null}
      {invoice && !fromStaff ? <InvoiceCard invoice={invoice} /> : null}
      {invoiceId ? <UnsentInvoiceCard invoiceId={invoiceId} /> : null}
      <Column gap="xs" align={fromStaff ? 'flex-start' : 'flex-end'}>
        {message.kind === 'text' ? <MessageBubble message={message} /> : <RequestCard request={message} />}
        {isUnsent ? (
          <UnsentStatus message={message} />
        ) : (
          <Text variant="caption" style={styles.time}>
            {joinParts(message.staffName, formatTime(at))}
          </Text>
        )}
        {invoice && fromStaff ? <OpenInvoiceButton invoice={invoice} /> : null}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: spacing.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.chartMuted },
  invoiceButton: { marginTop: spacing.xs },
  time: { marginHorizontal: spacing.xs },
}));
