import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PayoutNotice } from '../../components/PayoutNotice';
import { PayoutRow } from '../../components/PayoutRow';
import { CardSegment, EmptyState, PagedList, Screen, ScreenHeader, SectionHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { useFunding } from '../../hooks/useInvoices';
import { useOpenBalances, usePayoutList } from '../../hooks/usePayouts';
import { spacing } from '../../theme';
import { buildPayoutListItems } from '../../utils/payouts';
import { OpenChargesCard } from './OpenChargesCard';
import { PayoutAccountCard } from './PayoutAccountCard';

function PayoutListItem({ item, isAtTop }) {
  const { formatMonth } = useDates();

  if (item.type === 'header') {
    return <SectionHeader title={formatMonth(item.date)} style={[styles.month, !isAtTop && styles.laterMonth]} />;
  }
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <PayoutRow payout={item.payout} showsInvoice />
    </CardSegment>
  );
}

export function PayoutsScreen({ navigation }) {
  const { t } = useTranslation();
  const { toDate } = useDates();
  const listQuery = usePayoutList();
  const fundingQuery = useFunding();
  const balancesQuery = useOpenBalances();
  const items = useMemo(() => buildPayoutListItems(listQuery.data ?? [], toDate), [listQuery.data, toDate]);

  const header = (
    <>
      {fundingQuery.data ? <PayoutNotice summary={fundingQuery.data} /> : null}
      <PayoutAccountCard />
      {balancesQuery.data?.chargesCents > 0 ? <OpenChargesCard balances={balancesQuery.data} /> : null}
    </>
  );
  const empty = (
    <EmptyState
      icon="wallet-outline"
      title={t('payouts.emptyTitle')}
      message={t('payouts.emptyMessage')}
      action={{ label: t('invoices.newInvoice'), icon: 'add', onPress: () => navigation.navigate(ROUTES.InvoiceForm) }}
    />
  );

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('payouts.title')} subtitle={t('payouts.subtitle')} />}>
      <PagedList
        query={listQuery}
        items={items}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => <PayoutListItem item={item} isAtTop={index === 0} />}
        header={header}
        empty={empty}
        onRefresh={() => Promise.all([listQuery.refetch(), fundingQuery.refetch(), balancesQuery.refetch()])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  laterMonth: { paddingTop: spacing.lg },
});
