import { useTranslation } from 'react-i18next';

import { formatCents, formatRate } from '../utils/money';
import { KeyValueTable } from './ui';

/**
 * An invoice's fee calculation.
 *
 * @param {object} props.fees From `calculateFees` or the server.
 * @param {string} [props.advanceLabel] Replaces "Advance"; the rate is added after it.
 */
export function FeeTable({ fees, advanceLabel, ...cardProps }) {
  const { t } = useTranslation();

  return (
    <KeyValueTable
      rows={[
        { label: t('invoiceForm.fees.amount'), value: formatCents(fees.amountCents), dividerAfter: true },
        {
          label: `${advanceLabel ?? t('invoiceForm.fees.advance')} (${formatRate(fees.advanceRateBps)})`,
          value: formatCents(fees.advanceCents),
        },
        { label: t('invoiceForm.fees.reserve'), value: formatCents(fees.reserveCents) },
        { label: t('invoiceForm.fees.fee', { rate: formatRate(fees.feeRateBps) }), value: formatCents(-fees.feeCents) },
        fees.releaseCents > 0 && { label: t('invoiceForm.fees.release'), value: formatCents(fees.releaseCents) },
      ]}
      total={{ label: t('invoiceForm.fees.net'), value: formatCents(fees.netCents) }}
      {...cardProps}
    />
  );
}
