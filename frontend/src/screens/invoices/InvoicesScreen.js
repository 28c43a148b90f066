import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadyDraftsRow } from '../../components/ReadyDraftsRow';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  useIsCompact,
} from '../../components/ui';
import { UnsyncedDraftsCard } from '../../components/UnsyncedDraftsCard';
import { INVOICE_STATUS_TONES } from '../../constants/invoices';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUnsyncedDraftIds } from '../../hooks/useDraftSync';
import { useInvoiceList } from '../../hooks/useInvoices';
import { useReadyDrafts } from '../../hooks/useInvoiceSubmission';
import { buildInvoiceListItems } from '../../utils/invoices';
import { InvoiceListItem } from './InvoiceListItem';

function StatusChips({ status, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow label={t('invoices.list.filterLabel')}>
      <Chip label={t('invoices.list.all')} selected={!status} onPress={() => onChange(undefined)} />
      {Object.keys(INVOICE_STATUS_TONES).map((option) => (
        <Chip
          key={option}
          label={t(`invoices.status.${option}`)}
          selected={option === status}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}

function NewInvoiceButton({ onPress }) {
  const { t } = useTranslation();
  const props = { label: t('invoices.list.new'), icon: 'add', onPress };

  return useIsCompact() ? <IconButton variant="filled" {...props} /> : <Button size="pill" {...props} />;
}

function EmptyList({ isFiltered, onClearFilters, onCreate }) {
  const { t } = useTranslation();

  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('invoices.list.noMatchTitle')}
      message={t('invoices.list.noMatchMessage')}
      action={{ label: t('invoices.list.showAll'), variant: 'secondary', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      title={t('invoices.list.emptyTitle')}
      message={t(onCreate ? 'invoices.list.emptyMessage' : 'invoices.list.driverEmptyMessage')}
      action={onCreate && { label: t('invoices.newInvoice'), icon: 'add', onPress: onCreate }}
    />
  );
}

export function InvoicesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const { today } = useDates();
  const status = route.params?.status;
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState(null);
  const isSearching = typedText !== null;
  const searchText = useDebouncedValue(typedText?.trim() ?? '');
  const listQuery = useInvoiceList({ status, searchText });
  const readyDrafts = useReadyDrafts({ enabled: isOwner }).drafts;
  const hasUnsyncedEdits = useUnsyncedDraftIds().length > 0;

  const { data: invoices, hasNextPage } = listQuery;
  const items = useMemo(
    () => buildInvoiceListItems(invoices ?? [], { today, hasNextPage }),
    [invoices, today, hasNextPage],
  );
  const setStatus = (nextStatus) => navigation.setParams({ status: nextStatus });
  const openForm = isOwner ? () => navigation.navigate(ROUTES.InvoiceForm) : undefined;

  function clearFilters() {
    setStatus(undefined);
    setTypedText(null);
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={t(isSearching ? 'invoices.list.closeSearch' : 'common.search')}
        onPress={() => setTypedText(isSearching ? null : '')}
      />
      {openForm ? <NewInvoiceButton onPress={openForm} /> : null}
    </>
  );
  const toolbar = (
    <Column gap="xs">
      {isSearching ? (
        <SearchField
          autoFocus
          value={typedText}
          onChangeText={setTypedText}
          placeholder={t('invoices.list.searchPlaceholder')}
        />
      ) : null}
      <StatusChips status={status} onChange={setStatus} />
    </Column>
  );
  const showsReadyDrafts = status === 'draft' && !searchText && readyDrafts.length > 0;
  const showsUnsyncedDrafts = isOwner && (!status || status === 'draft') && !searchText && hasUnsyncedEdits;
  const draftCards = (
    <Column gap="md">
      {showsUnsyncedDrafts ? <UnsyncedDraftsCard /> : null}
      {showsReadyDrafts ? (
        <ListCard>
          <ReadyDraftsRow drafts={readyDrafts} />
        </ListCard>
      ) : null}
    </Column>
  );

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('invoices.list.title')} actions={actions} />}
      toolbar={toolbar}
    >
      <PagedList
        key={status}
        query={listQuery}
        items={items}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) => <InvoiceListItem item={item} isAtTop={index === 0} />}
        header={showsUnsyncedDrafts || showsReadyDrafts ? draftCards : null}
        empty={
          <EmptyList isFiltered={Boolean(status || searchText)} onClearFilters={clearFilters} onCreate={openForm} />
        }
      />
    </Screen>
  );
}
