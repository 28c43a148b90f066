import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListSkeleton, QueryState, Row, Screen, ScreenHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useBrokerCall } from '../../hooks/useBrokerCall';
import { useLoad, useToggleSavedLoad, useTruckLocation } from '../../hooks/useLoads';
import { BrokerCallSheet } from './components/BrokerCallSheet';
import { BrokerCard } from './components/BrokerCard';
import { ProfitHero, ProfitSum } from './components/ProfitCards';
import { RouteDieselCard } from './components/RouteDieselCard';
import { SaveLoadButton } from './components/SaveLoadButton';
import { TripCard } from './components/TripCard';

export function LoadDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const query = useLoad(route.params.loadId, useTruckLocation());
  const toggleSaved = useToggleSavedLoad();
  const brokerCall = useBrokerCall();
  const isNotFound = query.error?.status === 404;
  const load = isNotFound ? undefined : query.data;

  function startInvoice() {
    const prefill = {
      debtorId: load.brokerDebtorId,
      debtorName: load.brokerDebtorId && load.brokerName,
      loadRef: load.reference,
      amountCents: load.rateCents,
    };
    navigation.navigate(ROUTES.InvoiceForm, { prefill });
  }

  const header = (
    <ScreenHeader
      title={load?.reference ? t('loads.detail.title', { reference: load.reference }) : t('loads.detail.untitled')}
      subtitle={load?.brokerName}
      actions={load ? <SaveLoadButton load={load} variant="surface" onPress={() => toggleSaved(load)} /> : null}
    />
  );
  const footer = load ? (
    <Row>
      {isOwner ? (
        <Button fill variant="secondary" label={t('loads.detail.startInvoice')} onPress={startInvoice} />
      ) : null}
      <Button
        fill
        icon={isOwner ? undefined : 'call-outline'}
        label={t('loads.call.action')}
        loading={brokerCall.isPending}
        onPress={() => brokerCall.callBroker(load)}
      />
    </Row>
  ) : null;

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      {isNotFound ? (
        <EmptyState
          icon="cube-outline"
          tone="neutral"
          title={t('loads.detail.goneTitle')}
          message={t('loads.detail.goneMessage')}
          action={{ label: t('loads.empty.seeAll'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton showHero rowCount={4} />}>
          {() => (
            <>
              <ProfitHero load={load} />
              <TripCard load={load} />
              <ProfitSum load={load} />
              <BrokerCard load={load} />
              {load.route ? <RouteDieselCard load={load} /> : null}
            </>
          )}
        </QueryState>
      )}
      <BrokerCallSheet brokerCall={brokerCall} />
    </Screen>
  );
}
