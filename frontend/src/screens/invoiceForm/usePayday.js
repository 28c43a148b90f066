import { useTranslation } from 'react-i18next';

import { useCutoff } from '../../hooks/useCutoff';
import { useDates } from '../../hooks/useDates';
import { addDays } from '../../utils/dates';

/** When an invoice approved now is paid, to follow "Get paid": "today", "tomorrow" or "Tue, Jan 19". */
export function usePayday() {
  const { t } = useTranslation();
  const dates = useDates();
  const { isToday, paymentDate } = useCutoff();

  if (isToday) return t('invoiceForm.payday.today');
  if (!paymentDate) return t('invoiceForm.payday.nextBusinessDay');
  if (paymentDate === addDays(dates.today, 1)) return t('invoiceForm.payday.tomorrow');
  return t('invoiceForm.payday.date', { date: dates.formatWeekday(paymentDate) });
}
