import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBlockerMessage } from '../../components/BlockerList';
import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { Banner, ListCard, ListRow, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../theme';
import { formatCents } from '../../utils/money';

/** What became of each draft of a batch. */
export function BatchResults({ results }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submittedCount = results.filter(({ error }) => !error).length;
  const isComplete = submittedCount === results.length;

  return (
    <>
      <Banner
        tone={isComplete ? 'success' : 'warning'}
        title={t('invoiceForm.batch.resultTitle', { submitted: submittedCount, count: results.length })}
      >
        {t(isComplete ? 'invoiceForm.batch.resultComplete' : 'invoiceForm.batch.resultPartial')}
      </Banner>
      <ListCard>
        {results.map(({ invoice, error }) => (
          <View key={invoice.id}>
            <ListRow
              icon={error ? 'alert-circle-outline' : 'checkmark'}
              tone={error ? 'error' : 'success'}
              title={invoice.debtorName}
              subtitle={<Text variant="mono">{invoice.number}</Text>}
              value={formatCents(invoice.amountCents)}
              trailing={<InvoiceStatusBadge invoice={invoice} />}
              onPress={() => navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: invoice.id })}
            />
            {error ? (
              <Text variant="secondary" color="error" style={styles.reasons}>
                {(error.details?.blockers ?? [error]).map(getBlockerMessage).join(' ')}
              </Text>
            ) : null}
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
