import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/ui';
import { calculateCreditUsage } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';
import { UsageCard } from './UsageCard';

export function BalanceCard({ account }) {
  const { t } = useTranslation();
  const { balanceCents, heldCents, availableCents, creditLimitCents } = account;

  return (
    <UsageCard
      title={t('fuelCard.balance.title')}
      amountNote={heldCents > 0 ? t('fuelCard.balance.pending', { amount: formatCents(heldCents) }) : null}
      amount={formatCents(balanceCents)}
      usage={calculateCreditUsage(account)}
      usedText={t('fuelCard.balance.limit', { amount: formatCents(creditLimitCents) })}
      remainingText={t('fuelCard.limit.left', { amount: formatCents(availableCents) })}
    >
      {balanceCents === 0 ? null : (
        <Text variant="secondary">{t(balanceCents > 0 ? 'fuelCard.balance.howToPay' : 'fuelCard.balance.credit')}</Text>
      )}
    </UsageCard>
  );
}
