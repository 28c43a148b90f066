import { useTranslation } from 'react-i18next';

import { CARD_STATUS_BADGES } from '../constants/fuelCards';
import { Badge } from './ui';

export function FuelCardStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`fuelCard.status.${status}`)} {...CARD_STATUS_BADGES[status]} />;
}
