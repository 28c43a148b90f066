import { useTranslation } from 'react-i18next';

import { Column, ListRow, Text } from '../../../components/ui';
import { PRICE_TIERS } from '../../../constants/fuel';
import { formatAge } from '../../../utils/dates';
import { formatSaving } from '../../../utils/fuelPrices';
import { formatStationDistance } from '../../../utils/fuelRoutes';
import { formatMills } from '../../../utils/money';
import { joinParts } from '../../../utils/text';

export function StationRow({ station, nowMs, onPress }) {
  const { t } = useTranslation();
  const isStale = station.tier === 'stale';
  const color = isStale ? 'textTertiary' : 'text';

  return (
    <ListRow
      icon="water-outline"
      tone={PRICE_TIERS[station.tier].tone}
      title={station.name}
      titleColor={color}
      subtitle={joinParts(formatStationDistance(station, t), station.offRouteMiles === null && station.city)}
      showChevron={false}
      onPress={onPress}
      mark={
        <Column align="flex-end">
          <Text variant="amount" color={color}>
            {formatMills(station.cardDieselMills)}
          </Text>
          {isStale ? (
            <Text variant="captionStrong" color="textSecondary">
              {formatAge(station.updatedAt, nowMs, t)}
            </Text>
          ) : null}
          {!isStale && station.savingMills > 0 ? (
            <Text variant="captionStrong" color="success">
              {t('fuel.save', { amount: formatSaving(station.savingMills) })}
            </Text>
          ) : null}
        </Column>
      }
    />
  );
}
