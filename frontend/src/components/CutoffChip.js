import { useTranslation } from 'react-i18next';

import { useCutoff } from '../hooks/useCutoff';
import { useDates } from '../hooks/useDates';
import { formatDuration } from '../utils/dates';
import { HeroChip, Text } from './ui';

/** On a `HeroCard`: the countdown to today's cut-off or, after it, the next payment date unless `countdownOnly`. */
export function CutoffChip({ countdownOnly = false }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { isToday, paymentDate, remainingMs } = useCutoff();
  if (!paymentDate || (countdownOnly && !isToday)) return null;

  const countdownKey = countdownOnly ? 'invoiceForm.cutoff.short' : 'invoiceForm.cutoff.today';
  return (
    <HeroChip icon="time-outline">
      {t(isToday ? countdownKey : 'invoiceForm.cutoff.next')}{' '}
      <Text variant="captionStrong" color="highlight">
        {isToday ? formatDuration(remainingMs, t) : dates.formatWeekday(paymentDate)}
      </Text>
    </HeroChip>
  );
}
