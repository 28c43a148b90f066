import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DebtorResults, NewDebtorForm } from '../../components/debtors';
import { Badge, Monogram, Sheet } from '../../components/ui';
import { useDebtorSearch } from '../../hooks/useDebtors';

/** The debtors that match `searchText`. `onCheck` receives the id of the one chosen or added. */
export function CreditSearchResults({ searchText, onCheck }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const query = useDebtorSearch(searchText);

  return (
    <>
      <DebtorResults
        query={query}
        hasSearchText
        onAdd={() => setIsAdding(true)}
        getRowProps={(debtor) => ({
          leading: <Monogram name={debtor.name} />,
          trailing: <Badge label={t('debtors.check.run')} tone="solid" showDot={false} />,
          showChevron: false,
          onPress: () => onCheck(debtor.id),
        })}
      />
      <Sheet visible={isAdding} onClose={() => setIsAdding(false)} title={t('debtors.add.open')}>
        <NewDebtorForm
          searchText={searchText}
          submitLabel={t('debtors.add.submitAndCheck')}
          onDone={(debtor) => onCheck(debtor.id)}
        />
      </Sheet>
    </>
  );
}
