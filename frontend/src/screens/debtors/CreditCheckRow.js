import { useTranslation } from 'react-i18next';

import { GradeBadge } from '../../components/debtors';
import { Badge, ListRow } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { joinParts } from '../../utils/text';

export function CreditCheckRow({ check, onPress }) {
  const { t } = useTranslation();
  const { formatDay } = useDates();
  const isKnown = check.grade !== 'unknown';
  const daysToPay = check.avgDaysToPay !== null && t('debtors.daysToPay', { count: check.avgDaysToPay });
  const badge = (
    <Badge
      label={t(check.approved ? 'debtors.approved' : 'debtors.notApproved')}
      tone={check.approved ? 'success' : 'error'}
      showDot={false}
    />
  );

  return (
    <ListRow
      leading={<GradeBadge grade={check.grade} />}
      title={check.debtorName}
      subtitle={joinParts(formatDay(check.createdAt), isKnown ? daysToPay : t('debtors.noGrade'))}
      trailing={isKnown ? badge : null}
      showChevron={false}
      onPress={onPress}
    />
  );
}
