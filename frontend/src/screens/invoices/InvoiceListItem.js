import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InvoiceRow } from '../../components/InvoiceRow';
import { CardSegment, SectionHeader, Text, useIsCompact } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { spacing } from '../../theme';
import { formatCents } from '../../utils/money';

function GroupTotals({ totals }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const amount = isOwner && <Text variant="secondaryStrong">{formatCents(totals.amountCents)}</Text>;
  if (useIsCompact() && amount) return amount;

  return (
    <Text variant="secondary" align="right" style={styles.totals}>
      {t('invoices.list.count', { count: totals.count })}
      {amount ? <> · {amount}</> : null}
    </Text>
  );
}

function GroupHeader({ group: { id, date, followsToday, totals }, isAtTop }) {
  const { t } = useTranslation();
  const month = useDates().formatMonth(date);
  const monthTitle = followsToday ? t('invoices.list.earlierIn', { month }) : month;
  const title = { today: t('dates.today'), postdated: t('invoices.list.postdated') }[id] ?? monthTitle;

  return (
    <SectionHeader
      title={title}
      trailing={totals ? <GroupTotals totals={totals} /> : null}
      style={[styles.header, !isAtTop && styles.spacedHeader]}
    />
  );
}

/** Renders an item of `buildInvoiceListItems`. */
export function InvoiceListItem({ item, isAtTop }) {
  if (item.type === 'header') return <GroupHeader group={item} isAtTop={isAtTop} />;

  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <InvoiceRow invoice={item.invoice} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  spacedHeader: { paddingTop: spacing.lg },
  totals: { flexShrink: 1 },
});
