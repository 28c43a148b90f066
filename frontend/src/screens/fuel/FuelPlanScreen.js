import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TruckSheet } from '../../components/TruckSheet';
import { Button, ListSkeleton, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useDirections } from '../../hooks/useDirections';
import { useFuelPlan } from '../../hooks/useFuelStations';
import { useTruck } from '../../hooks/useTruck';
import { formatMiles } from '../../utils/fuelRoutes';
import { joinParts } from '../../utils/text';
import { PlanSummary } from './components/PlanSummary';
import { PlanTimeline } from './components/PlanTimeline';
import { TruckCard } from './components/TruckCard';

/** Route params: `tripParams` from a `FuelSearch`, and the `routeName` and `distanceMiles` of its route. */
export function FuelPlanScreen({ route: { params } }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const [isEditingTruck, setIsEditingTruck] = useState(false);
  const truckQuery = useTruck();
  const truck = truckQuery.data;
  const { query: planQuery, startGallons } = useFuelPlan(params.tripParams, truck);
  const firstStop = planQuery.data?.stops[0];

  const subtitle = joinParts(
    params.routeName && t('fuel.plan.via', { name: params.routeName }),
    t('fuel.miles', { miles: formatMiles(params.distanceMiles) }),
  );
  const footer = firstStop && (
    <Button icon="navigate-outline" label={t('fuel.plan.navigate')} onPress={() => openDirections(firstStop.station)} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('fuel.plan.title')} subtitle={subtitle} />}
      footer={footer}
      onRefresh={truck ? planQuery.refetch : truckQuery.refetch}
    >
      {truck ? <TruckCard truck={truck} onEdit={() => setIsEditingTruck(true)} /> : null}
      <QueryState query={truck ? planQuery : truckQuery} skeleton={<ListSkeleton showHero rowCount={2} />}>
        {(plan) => (
          <>
            <PlanSummary plan={plan} />
            {plan.stops.length > 0 ? (
              <PlanTimeline plan={plan} destination={params.tripParams.destination} startGallons={startGallons} />
            ) : null}
          </>
        )}
      </QueryState>
      <TruckSheet visible={isEditingTruck} onClose={() => setIsEditingTruck(false)} />
    </Screen>
  );
}
