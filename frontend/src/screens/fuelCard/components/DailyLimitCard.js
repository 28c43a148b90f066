import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormAmountField, LinkButton, Sheet } from '../../../components/ui';
import { calculateDailyUsage, dailyLimitRule } from '../../../utils/fuelCards';
import { formatCents } from '../../../utils/money';
import { parseAmount } from '../../../utils/typedValues';
import { ChangeCardForm } from './ChangeCardForm';
import { UsageCard } from './UsageCard';

export function DailyLimitCard({ card }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <UsageCard
        title={t('fuelCard.limit.title')}
        trailing={<LinkButton label={t('common.change')} onPress={() => setIsEditing(true)} />}
        amount={formatCents(card.dailyLimitCents)}
        usage={calculateDailyUsage(card)}
        usedText={t('fuelCard.limit.used', { amount: formatCents(card.spentTodayCents) })}
        remainingText={t('fuelCard.limit.left', { amount: formatCents(card.dailyRemainingCents) })}
      />
      <Sheet
        visible={isEditing}
        onClose={closeSheet}
        title={t('fuelCard.limit.sheetTitle')}
        subtitle={t('fuelCard.limit.sheetSubtitle')}
      >
        <ChangeCardForm
          cardId={card.id}
          defaultValues={{ dailyLimit: formatCents(card.dailyLimitCents) }}
          buildChanges={({ dailyLimit }) => ({ dailyLimitCents: parseAmount(dailyLimit) })}
          onSaved={closeSheet}
        >
          {(control) => (
            <FormAmountField
              control={control}
              name="dailyLimit"
              rules={dailyLimitRule}
              label={t('fuelCard.limit.title')}
              hint={t('fuelCard.limit.hint')}
              variant="hero"
              selectTextOnFocus
            />
          )}
        </ChangeCardForm>
      </Sheet>
    </>
  );
}
