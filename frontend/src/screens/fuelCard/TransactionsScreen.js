import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSegment,
  Chip,
  ChipRow,
  EmptyState,
  OptionSheet,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useFuelCards, useFuelTransactions } from '../../hooks/useFuelCards';
import { openTab } from '../../navigation/tabs';
import { describeCardBriefly } from '../../utils/fuelCards';
import { TransactionRow } from './components/TransactionRow';

const STATUS_FILTERS = [undefined, 'pending', 'declined', 'refund'];

export function TransactionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [cardId, setCardId] = useState(route.params?.cardId);
  const [status, setStatus] = useState(undefined);
  const [isChoosingCard, setIsChoosingCard] = useState(false);
  const query = useFuelTransactions({ cardId, status });
  const issuedCards = useFuelCards().data?.cards.filter(({ last4 }) => last4) ?? [];
  const hasSeveralCards = issuedCards.length > 1;
  const cardOptions = [
    { value: undefined, label: t('fuelCard.charges.allCards') },
    ...issuedCards.map((card) => ({ value: card.id, label: describeCardBriefly(card, t) })),
  ];

  const filters = (
    <ChipRow label={t('fuelCard.charges.filters')}>
      {hasSeveralCards ? (
        <Chip
          role="button"
          label={cardOptions.find(({ value }) => value === cardId)?.label}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosingCard(true)}
        />
      ) : null}
      {STATUS_FILTERS.map((filter) => (
        <Chip
          key={filter ?? 'all'}
          label={t(`fuelCard.charges.filter.${filter ?? 'all'}`)}
          selected={filter === status}
          onPress={() => setStatus(filter)}
        />
      ))}
    </ChipRow>
  );
  const emptyAction = status
    ? { label: t('fuelCard.charges.showAll'), variant: 'secondary', onPress: () => setStatus(undefined) }
    : { label: t('fuelCard.charges.findDiesel'), onPress: () => openTab(navigation, ROUTES.Fuel) };

  return (
    <Screen header={<ScreenHeader title={t('fuelCard.charges.title')} />} toolbar={filters} scroll={false}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="water-outline"
            title={t(`fuelCard.charges.empty.${status ?? 'all'}`)}
            message={t('fuelCard.charges.emptyHint')}
            action={emptyAction}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === query.data.length - 1}>
            <TransactionRow transaction={item} showsCard={hasSeveralCards && !cardId} />
          </CardSegment>
        )}
      />
      <OptionSheet
        title={t('fuelCard.cards')}
        options={cardOptions}
        value={cardId}
        onChange={setCardId}
        visible={isChoosingCard}
        onClose={() => setIsChoosingCard(false)}
      />
    </Screen>
  );
}
