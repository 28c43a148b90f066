import { useTranslation } from 'react-i18next';

import { Banner, ListCard, SwitchRow } from '../../../components/ui';
import { useSetCardLocked } from '../../../hooks/useFuelCards';
import { getErrorMessage } from '../../../utils/errors';

/** Shows the status that the server last confirmed, and says plainly when a change did not get through. */
export function LockControl({ card }) {
  const { t } = useTranslation();
  const { mutate: setLocked, isPending, error, variables: isLockRequested } = useSetCardLocked(card.id);
  const isLocked = card.status === 'locked';
  const action = isLockRequested ? 'lock' : 'unlock';
  const subtitleKey = isPending ? `${action}.pending` : `${card.status}.hint`;
  // With no answer, the server may have applied the change. The refetch then shows it, and the warning goes.
  const hasFailed = Boolean(error) && isLockRequested !== isLocked;
  const isOutcomeUnknown = error?.isTransient && error.code !== 'offline';

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={isLocked ? 'lock-closed-outline' : 'lock-open-outline'}
          tone={isLocked ? 'warning' : 'info'}
          title={t(`fuelCard.lock.${card.status}.title`)}
          subtitle={t(`fuelCard.lock.${subtitleKey}`)}
          value={isLocked}
          loading={isPending}
          onValueChange={setLocked}
        />
      </ListCard>
      {hasFailed ? (
        <Banner
          tone="error"
          title={t(`fuelCard.lock.${action}.${isOutcomeUnknown ? 'unconfirmed' : 'failed'}`)}
          action={{ label: t('common.retry'), onPress: () => setLocked(isLockRequested) }}
        >
          {getErrorMessage(error)}
        </Banner>
      ) : null}
    </>
  );
}
