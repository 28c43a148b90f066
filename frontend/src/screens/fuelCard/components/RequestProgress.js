import { useTranslation } from 'react-i18next';

import { confirmAction, ErrorBanner, LinkButton, ListCard, ListRow } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { useCancelCardRequest } from '../../../hooks/useFuelCards';

const STEPS = [
  { name: 'requested', icon: 'checkmark', tone: 'success' },
  { name: 'review', icon: 'hourglass-outline', tone: 'info' },
  { name: 'ready', icon: 'water-outline', tone: 'neutral' },
];

/** What happens between the request and the first fill-up. */
export function RequestProgress({ card }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const cancelRequest = useCancelCardRequest(card.id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('fuelCard.progress.cancelTitle'),
      message: t('fuelCard.progress.cancelMessage'),
      confirmLabel: t('fuelCard.progress.cancel'),
      cancelLabel: t('fuelCard.progress.keep'),
      destructive: true,
    });
    if (isConfirmed) cancelRequest.mutate();
  }

  const cancelButton = (
    <LinkButton
      label={t('fuelCard.progress.cancel')}
      disabled={cancelRequest.isPending}
      onPress={confirmCancellation}
    />
  );
  return (
    <>
      <ErrorBanner error={cancelRequest.error} />
      <ListCard title={t('fuelCard.progress.title')} trailing={isOwner ? cancelButton : null}>
        {STEPS.map(({ name, ...tile }) => (
          <ListRow
            key={name}
            {...tile}
            title={t(`fuelCard.progress.${name}`)}
            subtitle={t(`fuelCard.progress.${name}Hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}
