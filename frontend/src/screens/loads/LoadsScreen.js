import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, PagedList, Screen, TabHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useBrokerCall } from '../../hooks/useBrokerCall';
import { useLoadList, useToggleSavedLoad, useTruckLocation } from '../../hooks/useLoads';
import { BrokerCallSheet } from './components/BrokerCallSheet';
import { LoadCard } from './components/LoadCard';
import { LoadFilterBar } from './components/LoadFilterBar';
import { LoadListSkeleton, NoLoads } from './components/LoadListStates';
import { OriginButton, OriginSheet } from './components/OriginPicker';
import { RankingNote } from './components/RankingNote';

export function LoadsScreen({ navigation }) {
  const { t } = useTranslation();
  const location = useTruckLocation();
  const query = useLoadList(location);
  const toggleSaved = useToggleSavedLoad();
  const brokerCall = useBrokerCall();
  const [isOriginSheetVisible, setIsOriginSheetVisible] = useState(false);
  const openOriginSheet = () => setIsOriginSheetVisible(true);
  const bestLoad = query.data?.[0];

  const header = bestLoad ? (
    <>
      {location.isKnown || location.isPending ? null : (
        <Banner icon="location-outline" action={{ label: t('loads.origin.choose'), onPress: openOriginSheet }}>
          {t('loads.origin.missing')}
        </Banner>
      )}
      <RankingNote estimate={bestLoad.estimate} />
    </>
  ) : null;

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          title={t('common.tabs.Loads')}
          actions={<OriginButton location={location} onPress={openOriginSheet} />}
        />
      }
      toolbar={<LoadFilterBar hasLocation={location.isKnown} />}
    >
      <PagedList
        spaced
        query={query}
        header={header}
        skeleton={<LoadListSkeleton />}
        empty={
          <NoLoads hasLocation={location.isKnown} onRefresh={() => query.refetch()} isRefreshing={query.isFetching} />
        }
        renderItem={({ item: load }) => (
          <LoadCard
            load={load}
            isCalling={brokerCall.isPending && brokerCall.load.id === load.id}
            onPress={() => navigation.navigate(ROUTES.LoadDetail, { loadId: load.id })}
            onCall={() => brokerCall.callBroker(load)}
            onToggleSaved={() => toggleSaved(load)}
          />
        )}
      />
      <OriginSheet
        device={location.device}
        visible={isOriginSheetVisible}
        onClose={() => setIsOriginSheetVisible(false)}
      />
      <BrokerCallSheet brokerCall={brokerCall} />
    </Screen>
  );
}
