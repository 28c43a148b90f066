import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, ListRow, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';

const ICONS = {
  debtor_review: 'shield-checkmark-outline',
  broker_call: 'call-outline',
  account_closure: 'lock-closed-outline',
};

/** A request that the app filed for the user: a credit review, a call relay or closing the account. */
export function RequestCard({ request }) {
  const { t } = useTranslation();
  const { kind, subject, reference, isResolved } = request;

  return (
    <Card padded={false} style={styles.card}>
      <ListRow icon={ICONS[kind]} title={t(`support.requests.${kind}`)} subtitle={subject}>
        <Row wrap justify="space-between" style={styles.status}>
          <Text variant="mono">{t('support.reference', { reference })}</Text>
          <Badge
            label={t(isResolved ? 'support.requestDone' : 'support.requestOpen')}
            tone={isResolved ? 'success' : 'info'}
          />
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  status: { marginTop: spacing.xs },
});
