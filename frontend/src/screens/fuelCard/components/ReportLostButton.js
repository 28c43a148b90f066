import { useTranslation } from 'react-i18next';

import { Button, confirmAction, ErrorBanner } from '../../../components/ui';
import { useReportCardLost } from '../../../hooks/useFuelCards';

export function ReportLostButton({ card }) {
  const { t } = useTranslation();
  const reportLost = useReportCardLost(card.id);

  async function confirmReport() {
    const isConfirmed = await confirmAction({
      title: t('fuelCard.lost.title', { last4: card.last4 }),
      message: t('fuelCard.lost.message'),
      confirmLabel: t('fuelCard.lost.confirm'),
      destructive: true,
    });
    if (isConfirmed) reportLost.mutate();
  }

  return (
    <>
      <ErrorBanner error={reportLost.error} title={t('fuelCard.lost.failed')} />
      <Button
        label={t('fuelCard.lost.action')}
        variant="text"
        tone="error"
        size="small"
        loading={reportLost.isPending}
        onPress={confirmReport}
      />
    </>
  );
}
