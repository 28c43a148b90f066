import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatters, getCalendarDate } from '../utils/dates';
import { useAccount } from './useAccount';
import { useNow } from './useNow';

/** `today` and the formatters of `createDateFormatters`, in the carrier's time zone and the user's language. */
export function useDates() {
  const { t, i18n } = useTranslation();
  const timeZone = useAccount().carrier?.timeZone;
  const nowMs = useNow();
  const today = useMemo(() => getCalendarDate(nowMs, timeZone), [nowMs, timeZone]);
  const { language } = i18n;

  return useMemo(() => createDateFormatters({ timeZone, today, language, t }), [timeZone, today, language, t]);
}
