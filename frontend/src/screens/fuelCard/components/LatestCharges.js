import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkButton, ListCard, ListRow, ListSkeleton, QueryFallback } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useFuelTransactions } from '../../../hooks/useFuelCards';
import { openTab } from '../../../navigation/tabs';
import { TransactionRow } from './TransactionRow';

const LATEST_COUNT = 4;

export function LatestCharges({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFuelTransactions({ cardId: card.id });
  if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={LATEST_COUNT} />} />;

  const isEmpty = query.data.length === 0;
  if (isEmpty && card.status === 'closed') return null;

  const openAll = () => navigation.navigate(ROUTES.FuelTransactions, { cardId: card.id });
  return (
    <ListCard
      title={t('fuelCard.charges.latest')}
      trailing={isEmpty ? null : <LinkButton label={t('common.seeAll')} onPress={openAll} />}
    >
      {isEmpty ? (
        <ListRow
          icon="water-outline"
          title={t('fuelCard.charges.empty.all')}
          subtitle={t('fuelCard.charges.findDiesel')}
          onPress={() => openTab(navigation, ROUTES.Fuel)}
        />
      ) : (
        query.data
          .slice(0, LATEST_COUNT)
          .map((transaction) => <TransactionRow key={transaction.id} transaction={transaction} />)
      )}
    </ListCard>
  );
}
