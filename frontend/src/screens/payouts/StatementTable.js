import { useTranslation } from 'react-i18next';

import { KeyValueTable } from '../../components/ui';
import { formatCents, formatRate } from '../../utils/money';

/** The lines that add up to a payout. */
export function StatementTable({ statement }) {
  const { t } = useTranslation();
  const rates = { reserveRate: formatRate(statement.reserveRateBps), feeRate: formatRate(statement.feeRateBps) };

  function getLabel({ kind, charge }) {
    if (!charge) return t(`payouts.line.${kind}`, rates);
    return t('payouts.line.charge', {
      reason: t(`payouts.chargeReason.${charge.reason}`),
      number: charge.invoiceNumber,
    });
  }

  return (
    <KeyValueTable
      title={t('payouts.statement.title')}
      rows={statement.lines.map((line, index) => ({
        label: getLabel(line),
        value: formatCents(line.amountCents),
        dividerAfter: index === 0,
      }))}
      total={{
        label: t('payouts.statement.total'),
        value: formatCents(statement.amountCents),
        tone: statement.status === 'failed' ? 'neutral' : 'info',
      }}
    />
  );
}
