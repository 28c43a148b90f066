import { FeeTable } from '../../components/FeeTable';
import { Banner, RichText } from '../../components/ui';
import { formatCents } from '../../utils/money';
import { DeductionsSection } from './DeductionsSection';

/** The fee calculation, what comes off the advance, and in words what is paid now and what later. */
export function FactoringDetails({ fees, deductions, payday, debtorName }) {
  return (
    <>
      <FeeTable fees={fees} />
      <DeductionsSection deductions={deductions} />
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
    </>
  );
}
