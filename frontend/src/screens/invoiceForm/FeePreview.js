import { useTranslation } from 'react-i18next';

import { Row, Stat, useIsCompact } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { calculateFees, formatCents, formatRate } from '../../utils/money';

/** Advance, fee and reserve, updated as the amount is typed. */
export function FeePreview({ amountCents }) {
  const { t } = useTranslation();
  const fees = calculateFees(amountCents, useAccount().carrier.company);
  const valueVariant = useIsCompact() ? 'secondaryStrong' : 'amount';

  return (
    <Row wrap justify="space-between" role="group" aria-label={t('invoiceForm.preview.label')}>
      <Stat
        label={t('invoiceForm.preview.advance', { rate: formatRate(fees.advanceRateBps) })}
        value={formatCents(fees.advanceCents)}
        valueVariant={valueVariant}
        valueColor="primary"
      />
      <Stat
        label={t('invoiceForm.preview.fee', { rate: formatRate(fees.feeRateBps) })}
        value={formatCents(fees.feeCents)}
        valueVariant={valueVariant}
      />
      <Stat
        label={t('invoiceForm.preview.reserve')}
        value={formatCents(fees.reserveCents)}
        valueVariant={valueVariant}
      />
    </Row>
  );
}
