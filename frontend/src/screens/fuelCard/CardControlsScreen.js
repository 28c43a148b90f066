import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, ListCard, ListRow, ListSkeleton, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useChangeCard, useFuelCards } from '../../hooks/useFuelCards';
import { describeHolder, isIssuedAndOpen, listAvailableAssignees } from '../../utils/fuelCards';
import { AssignmentSheet } from './components/AssignmentSheet';
import { CardFace } from './components/CardFace';
import { CardNotice } from './components/CardNotice';
import { DailyLimitCard } from './components/DailyLimitCard';
import { LockControl } from './components/LockControl';
import { ProductSwitches } from './components/ProductSwitches';
import { ReportLostButton } from './components/ReportLostButton';

function OpenCardControls({ card, assignees }) {
  const { t } = useTranslation();
  const changeProducts = useChangeCard(card.id);
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <>
      {isIssuedAndOpen(card) ? <LockControl card={card} /> : null}
      <DailyLimitCard card={card} />
      <ProductSwitches
        title={t(card.status === 'locked' ? 'fuelCard.controls.allowedWhenUnlocked' : 'fuelCard.controls.allowed')}
        products={card.allowedProducts}
        savingProducts={changeProducts.isPending ? changeProducts.variables.allowedProducts : null}
        onChange={(allowedProducts) => changeProducts.mutate({ allowedProducts })}
      />
      <ErrorBanner error={changeProducts.error} title={t('fuelCard.controls.notChanged')} />
      <ListCard>
        <ListRow
          icon="person-outline"
          title={t('fuelCard.assignment.title')}
          subtitle={describeHolder(card, t)}
          onPress={() => setIsAssigning(true)}
        />
      </ListCard>
      {isIssuedAndOpen(card) ? <ReportLostButton card={card} /> : null}
      <AssignmentSheet card={card} assignees={assignees} visible={isAssigning} onClose={() => setIsAssigning(false)} />
    </>
  );
}

export function CardControlsScreen({ route }) {
  const { t } = useTranslation();
  const query = useFuelCards();

  function renderControls(overview) {
    const card = overview.cards.find(({ id }) => id === route.params.cardId);
    if (!card) return <ErrorBanner error={{ code: 'card_not_found' }} />;
    return (
      <>
        <CardFace card={card} />
        <CardNotice card={card} account={overview.account} />
        {card.status === 'closed' ? null : (
          <OpenCardControls card={card} assignees={listAvailableAssignees(overview, card)} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('fuelCard.controls.title')} />}
      offlineMessage={t('fuelCard.offline')}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<ListSkeleton showHero rowCount={4} />}>
        {renderControls}
      </QueryState>
    </Screen>
  );
}
