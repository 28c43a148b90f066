import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CutoffChip } from '../../components/CutoffChip';
import { FeeTable } from '../../components/FeeTable';
import {
  Button,
  CheckboxRow,
  EmptyState,
  HeroCard,
  LinkButton,
  ListCard,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useSubmitBatch } from '../../hooks/useInvoiceSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCents } from '../../utils/money';
import { BatchResults } from './BatchResults';
import { DeductionsSection } from './DeductionsSection';
import { SubmissionNotices } from './SubmissionNotices';
import { useBatchSelection } from './useBatchSelection';
import { useDeductions } from './useDeductions';
import { usePayday } from './usePayday';

function DraftPicker({ selection, deductions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payday = usePayday();
  const { drafts, selectedDrafts, isSelected, setSelected, setAllSelected, totals } = selection;
  const areAllSelected = selectedDrafts.length === drafts.length;

  if (drafts.length === 0) {
    return (
      <EmptyState
        title={t('invoiceForm.batch.emptyTitle')}
        message={t('invoiceForm.batch.emptyMessage')}
        action={{
          label: t('invoiceForm.batch.seeDrafts'),
          variant: 'secondary',
          onPress: () => navigation.navigate(ROUTES.Invoices, { status: 'draft' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <HeroCard
        label={t('invoiceForm.fees.advance')}
        value={formatCents(totals.advanceCents)}
        caption={t('invoiceForm.batch.caption', { payday })}
        trailing={<CutoffChip countdownOnly />}
      />
      <ListCard
        title={t('invoiceForm.batch.ready')}
        dividerInset={52}
        trailing={
          <LinkButton
            label={t(areAllSelected ? 'invoiceForm.batch.selectNone' : 'invoiceForm.batch.selectAll')}
            onPress={() => setAllSelected(!areAllSelected)}
          />
        }
      >
        {drafts.map((draft) => (
          <CheckboxRow
            key={draft.id}
            title={draft.debtorName}
            subtitle={<Text variant="mono">{draft.number}</Text>}
            value={formatCents(draft.amountCents)}
            checked={isSelected(draft)}
            onCheckedChange={(isChecked) => setSelected(draft, isChecked)}
          />
        ))}
      </ListCard>
      <FeeTable fees={totals} />
      <DeductionsSection deductions={deductions} invoiceCount={selectedDrafts.length} />
    </>
  );
}

/** Submits several ready drafts together, with a result for each. */
export function BatchSubmitScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  const submission = useSubmitBatch();
  const selection = useBatchSelection(submission.terms);
  const deductions = useDeductions(selection.totals.advanceCents);
  const header = <ScreenHeader title={t('invoiceForm.batch.title')} />;
  // New rates refuse the whole batch, and the picker is the new preview.
  const hasResults = submission.data?.some(({ error }) => error?.code !== 'terms_changed');

  function submitSelection() {
    // The results and the notices are at the top.
    scrollRef.current?.scrollTo({ y: 0 });
    submission.mutate({ invoices: selection.selectedDrafts, paysFuelBalance: deductions.paysFuelBalance });
  }

  if (hasResults) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <BatchResults results={submission.data} />
      </Screen>
    );
  }
  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      offlineMessage={t('invoiceForm.batch.offline')}
      onRefresh={selection.query.refetch}
      footer={
        selection.drafts.length > 0 ? (
          <Button
            label={t('invoiceForm.batch.submit', { count: selection.selectedDrafts.length })}
            disabled={!isOnline || selection.selectedDrafts.length === 0}
            loading={submission.isPending}
            onPress={submitSelection}
          />
        ) : null
      }
    >
      <SubmissionNotices submission={submission} />
      <QueryState query={selection.query}>
        {() => <DraftPicker selection={selection} deductions={deductions} />}
      </QueryState>
    </Screen>
  );
}
