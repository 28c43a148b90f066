import { useTranslation } from 'react-i18next';

import { formatRegistration } from '../../utils/debtors';
import { formatCityAndState } from '../../utils/text';
import { Button, EmptyState, ListCard, ListRow, ListSkeleton, QueryState, Text } from '../ui';

/** "MC 9041872 · Tulsa, OK", to nest inside `Text`. */
export function DebtorRegistration({ debtor }) {
  const { t } = useTranslation();
  const registration = formatRegistration(debtor);
  const city = formatCityAndState(debtor);
  if (!registration) return city || t('debtors.noNumber');

  return (
    <>
      <Text variant="mono">{registration}</Text>
      {city ? ` · ${city}` : null}
    </>
  );
}

/** Every state of a `useDebtorSearch`, with the way to add a debtor. `getRowProps` gives a debtor's `ListRow` props. */
export function DebtorResults({ query, title, hasSearchText, getRowProps, onAdd }) {
  const { t } = useTranslation();
  const addAction = { label: t('debtors.add.open'), icon: 'add', onPress: onAdd };
  const emptyKey = hasSearchText ? 'noMatch' : 'noRecent';

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(debtors) =>
        debtors.length === 0 ? (
          <EmptyState
            icon="business-outline"
            title={t(`debtors.search.${emptyKey}Title`)}
            message={t(`debtors.search.${emptyKey}Message`)}
            action={{ ...addAction, variant: hasSearchText ? 'primary' : 'secondary' }}
          />
        ) : (
          <>
            <ListCard title={title}>
              {debtors.map((debtor) => (
                <ListRow
                  key={debtor.id}
                  title={debtor.name}
                  subtitle={<DebtorRegistration debtor={debtor} />}
                  {...getRowProps(debtor)}
                />
              ))}
            </ListCard>
            <Button {...addAction} variant="text" />
          </>
        )
      }
    </QueryState>
  );
}
