import { useTranslation } from 'react-i18next';

import { Card, Divider, Row, Stat, StatRow, Text } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { formatInteger } from '../../../utils/money';
import { joinParts } from '../../../utils/text';
import { Lane } from './Lane';

function Stop({ city, detail, highways }) {
  return (
    <>
      <Text variant="bodyStrong">{city}</Text>
      <Text variant="secondary">{detail}</Text>
      {highways ? <Text variant="secondary">{highways}</Text> : null}
    </>
  );
}

export function TripCard({ load }) {
  const { t } = useTranslation();
  const { formatWeekday } = useDates();
  const { emptyMiles } = load.estimate;
  const highways = load.route?.highwayNames.join(', ');
  const pickupDetail = joinParts(
    t('loads.detail.pickup', { date: formatWeekday(load.pickupDate) }),
    emptyMiles !== null && t('loads.detail.emptyMiles', { miles: formatInteger(emptyMiles) }),
  );
  const deliveryDetail = t('loads.detail.loadedMiles', { miles: formatInteger(load.miles) });

  return (
    <Card>
      <Row>
        <Lane
          gap="md"
          origin={<Stop city={load.origin} detail={pickupDetail} />}
          destination={
            <Stop
              city={load.destination}
              detail={deliveryDetail}
              highways={highways && t('fuel.plan.via', { name: highways })}
            />
          }
        />
      </Row>
      <Divider />
      <StatRow>
        <Stat
          valueVariant="bodyStrong"
          label={t('loads.filters.equipment.label')}
          value={t(`loads.equipment.${load.equipment}`)}
        />
        {load.weightPounds ? (
          <Stat
            valueVariant="bodyStrong"
            label={t('loads.detail.weight')}
            value={t('loads.detail.pounds', { pounds: formatInteger(load.weightPounds) })}
          />
        ) : null}
      </StatRow>
    </Card>
  );
}
