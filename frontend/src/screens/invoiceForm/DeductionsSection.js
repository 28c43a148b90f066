import { useTranslation } from 'react-i18next';

import { Card, KeyValueTable, SwitchRow } from '../../components/ui';
import { formatCents } from '../../utils/money';

/** The fuel card switch and the table of `useDeductions`, each only where it applies. */
export function DeductionsSection({ deductions, invoiceCount = 1 }) {
  const { t } = useTranslation();
  const { advanceCents, chargesCents, fuelCents, payoutCents, fuelBalanceCents } = deductions;

  return (
    <>
      {fuelBalanceCents > 0 ? (
        <Card padded={false}>
          <SwitchRow
            title={t('invoiceForm.deductions.payFuel', { count: invoiceCount })}
            subtitle={t('invoiceForm.deductions.fuelBalance', { amount: formatCents(fuelBalanceCents) })}
            value={deductions.paysFuelBalance}
            onValueChange={deductions.setPaysFuelBalance}
          />
        </Card>
      ) : null}
      {payoutCents < advanceCents ? (
        <KeyValueTable
          title={t('invoiceForm.deductions.title', { count: invoiceCount })}
          rows={[
            { label: t('invoiceForm.fees.advance'), value: formatCents(advanceCents) },
            chargesCents > 0 && { label: t('invoiceForm.deductions.charges'), value: formatCents(-chargesCents) },
            fuelCents > 0 && { label: t('invoiceForm.deductions.fuel'), value: formatCents(-fuelCents) },
          ]}
          total={{ label: t('invoiceForm.deductions.total'), value: formatCents(payoutCents) }}
        />
      ) : null}
    </>
  );
}
