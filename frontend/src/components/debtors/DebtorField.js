import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCacheDebtor, useDebtorSearch, useRecentDebtors } from '../../hooks/useDebtors';
import { Button, OfflineBanner, PickerField, SearchField, Sheet, Text } from '../ui';
import { DebtorResults } from './DebtorResults';
import { GradeBadge } from './GradeBadge';
import { NewDebtorForm } from './NewDebtorForm';

function DebtorStanding({ debtor: { approved, isPrivate, avgDaysToPay } }) {
  const { t } = useTranslation();
  const refusal = isPrivate ? { key: 'awaitingReview', color: 'warning' } : { key: 'notApproved', color: 'error' };
  const { key, color } = approved ? { key: 'approved', color: 'success' } : refusal;

  return (
    <Text variant="caption">
      <Text variant="captionStrong" color={color}>
        {t(`debtors.${key}`)}
      </Text>
      {Number.isInteger(avgDaysToPay) ? ` · ${t('debtors.paysIn', { count: avgDaysToPay })}` : null}
    </Text>
  );
}

function DebtorPicker({ initialText, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(initialText);
  const [isAdding, setIsAdding] = useState(false);
  const query = useDebtorSearch(searchText);
  const hasSearchText = searchText.trim() !== '';

  if (isAdding) {
    return (
      <>
        <NewDebtorForm searchText={searchText} submitLabel={t('debtors.add.submit')} onDone={onSelect} />
        <Button label={t('debtors.add.backToSearch')} variant="text" onPress={() => setIsAdding(false)} />
      </>
    );
  }
  return (
    <>
      <OfflineBanner message={t('debtors.search.offline')} />
      <SearchField
        label={t('debtors.search.label')}
        placeholder={t('debtors.search.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <DebtorResults
        query={query}
        title={hasSearchText ? undefined : t('debtors.search.recent')}
        hasSearchText={hasSearchText}
        onAdd={() => setIsAdding(true)}
        getRowProps={(debtor) => ({
          leading: <GradeBadge grade={debtor.creditGrade} />,
          children: <DebtorStanding debtor={debtor} />,
          onPress: () => onSelect(debtor),
        })}
      />
    </>
  );
}

/**
 * The broker of an invoice, with a sheet to find or add one. Other props go to `PickerField`.
 *
 * @param {string} [props.suggestedName] Starts the search while no debtor is chosen.
 */
export function DebtorField({ value: debtor, onChange, suggestedName, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cacheDebtor = useCacheDebtor();
  // Loaded with the form, so that the sheet has them when the signal is gone.
  useRecentDebtors();

  function selectDebtor(selectedDebtor) {
    cacheDebtor(selectedDebtor);
    onChange(selectedDebtor);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('debtors.field.label')}
        text={debtor?.name}
        textVariant="bodyStrong"
        placeholder={t('debtors.field.placeholder')}
        leading={debtor ? <GradeBadge grade={debtor.creditGrade} /> : null}
        onPress={() => setIsOpen(true)}
        {...props}
      >
        {debtor ? <DebtorStanding debtor={debtor} /> : null}
      </PickerField>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('debtors.field.sheetTitle')} fullHeight>
        <DebtorPicker initialText={(!debtor && suggestedName) || ''} onSelect={selectDebtor} />
      </Sheet>
    </>
  );
}
