import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useFuelCardRefresh, useFuelCards } from '../../hooks/useFuelCards';
import { describeCardBriefly, isIssuedAndOpen } from '../../utils/fuelCards';
import { BalanceCard } from './components/BalanceCard';
import { CardFace } from './components/CardFace';
import { CardFigures } from './components/CardFigures';
import { CardNotice } from './components/CardNotice';
import { LatestCharges } from './components/LatestCharges';
import { LockControl } from './components/LockControl';
import { NoCardOffer } from './components/NoCardOffer';
import { RequestProgress } from './components/RequestProgress';

export function FuelCardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const query = useFuelCards();
  const refresh = useFuelCardRefresh();
  const cards = query.data?.cards ?? [];
  const card = cards.find(({ id }) => id === route.params?.cardId) ?? cards[0];
  const hasIssuedCard = cards.some(({ last4 }) => last4);

  const controlsButton = isOwner && card && card.status !== 'closed' && (
    <IconButton
      icon="options-outline"
      label={t('fuelCard.controls.title')}
      onPress={() => navigation.navigate(ROUTES.FuelCardControls, { cardId: card.id })}
    />
  );
  const requestButton = isOwner && query.data && !card && (
    <Button
      label={t('fuelCard.request.title')}
      icon="add"
      onPress={() => navigation.navigate(ROUTES.RequestFuelCard)}
    />
  );
  const cardPicker = cards.length > 1 && (
    <ChipRow label={t('fuelCard.cards')}>
      {cards.map((option) => (
        <Chip
          key={option.id}
          label={describeCardBriefly(option, t)}
          selected={option === card}
          onPress={() => navigation.setParams({ cardId: option.id })}
        />
      ))}
    </ChipRow>
  );

  function renderLink(icon, name, routeName) {
    return (
      <ListRow
        icon={icon}
        title={t(`fuelCard.links.${name}`)}
        subtitle={t(`fuelCard.links.${name}Hint`)}
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  function renderOverview({ account }) {
    if (!card) return <NoCardOffer />;
    return (
      <Fragment key={card.id}>
        <CardFace card={card} />
        <CardNotice card={card} account={account} />
        {card.status === 'requested' ? <RequestProgress card={card} /> : null}
        {isOwner && isIssuedAndOpen(card) ? <LockControl card={card} /> : null}
        {isIssuedAndOpen(card) ? <CardFigures card={card} isOneOfSeveral={cards.length > 1} /> : null}
        {card.last4 ? <LatestCharges card={card} /> : null}
        {account && hasIssuedCard ? <BalanceCard account={account} /> : null}
        <ListCard>
          {hasIssuedCard ? renderLink('stats-chart-outline', 'savings', ROUTES.FuelSavings) : null}
          {isOwner && hasIssuedCard ? renderLink('map-outline', 'ifta', ROUTES.Ifta) : null}
          {isOwner
            ? renderLink('add', 'request', ROUTES.RequestFuelCard)
            : renderLink('chatbubbles-outline', 'support', ROUTES.Support)}
        </ListCard>
      </Fragment>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('fuelCard.title')} actions={controlsButton} />}
      toolbar={cardPicker}
      footer={requestButton}
      offlineMessage={card && t('fuelCard.offline')}
      onRefresh={refresh}
    >
      <QueryState query={query} skeleton={<ListSkeleton showHero rowCount={4} />}>
        {renderOverview}
      </QueryState>
    </Screen>
  );
}
