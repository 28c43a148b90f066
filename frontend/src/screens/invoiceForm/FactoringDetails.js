import { useTranslation } from 'react-i18next';

import { FeeTable } from '../../components/FeeTable';
import { Banner, Card, KeyValueTable, RichText, SwitchRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { formatCents } from '../../utils/money';

function DeductionTable({ advanceCents, deductions }) {
  const { t } = useTranslation();
  const { chargesCents, fuelCents, payoutCents } = deductions;
  if (payoutCents === advanceCents) return null;

  return (
    <KeyValueTable
      title={t('invoiceForm.deductions.title')}
      rows={[
        { label: t('invoiceForm.fees.advance'), value: formatCents(advanceCents) },
        chargesCents > 0 && { label: t('invoiceForm.deductions.charges'), value: formatCents(-chargesCents) },
        fuelCents > 0 && { label: t('invoiceForm.deductions.fuel'), value: formatCents(-fuelCents) },
      ]}
      total={{ label: t('invoiceForm.deductions.total'), value: formatCents(payoutCents) }}
    />
  );
}

/** The fee calculation, what comes off the advance, and in words what is paid now and what later. */
export function FactoringDetails({
  fees,
  balances,
  deductions,
  payday,
  debtorName,
  paysFuelBalance,
  onPaysFuelBalanceChange,
}) {
  const { t } = useTranslation();
  const { carrier } = useAccount();
  const isPayoutHeld = carrier.status === 'verified' && carrier.company.bankAccount?.status !== 'verified';

  return (
    <>
      <FeeTable fees={fees} />
      {balances.fuelCents > 0 ? (
        <Card padded={false}>
          <SwitchRow
            title={t('invoiceForm.deductions.payFuel')}
            subtitle={t('invoiceForm.deductions.fuelBalance', { amount: formatCents(balances.fuelCents) })}
            value={paysFuelBalance}
            onValueChange={onPaysFuelBalanceChange}
          />
        </Card>
      ) : null}
      <DeductionTable advanceCents={fees.advanceCents} deductions={deductions} />
      <Banner>
        <RichText
          i18nKey={fees.releaseCents > 0 ? 'invoiceForm.choice.summaryWithRelease' : 'invoiceForm.choice.summary'}
          values={{
            payday,
            debtor: debtorName,
            payout: formatCents(deductions.payoutCents),
            reserve: formatCents(fees.reserveCents),
            release: formatCents(fees.releaseCents),
          }}
        />
      </Banner>
      {isPayoutHeld ? <Banner tone="warning">{t('invoiceForm.choice.payoutHeld')}</Banner> : null}
    </>
  );
}
