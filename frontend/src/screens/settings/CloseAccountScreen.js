import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  confirmAction,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useCancelClosureRequest, useRequestClosure } from '../../hooks/useCarrier';
import { useDates } from '../../hooks/useDates';
import { useDeleteAccount } from '../../hooks/useProfile';

const EFFECT_ICONS = {
  closeAccount: { cards: 'lock-closed-outline', settlement: 'swap-horizontal-outline', records: 'archive-outline' },
  deleteAccount: { access: 'log-out-outline', records: 'archive-outline' },
};

/** An owner asks staff to close the account. Anyone else deletes theirs at once. */
export function CloseAccountScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDates();
  const company = useAccount().carrier?.company;
  const requestClosure = useRequestClosure();
  const cancelRequest = useCancelClosureRequest();
  const deleteAccount = useDeleteAccount();
  const [action, mutation] = company ? ['closeAccount', requestClosure] : ['deleteAccount', deleteAccount];
  const requestedAt = company?.closureRequestedAt;

  async function confirmClosure() {
    const isConfirmed = await confirmAction({
      title: t(`settings.${action}.confirmTitle`),
      message: t(`settings.${action}.confirmMessage`),
      confirmLabel: t(`settings.${action}.confirm`),
      destructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  const footer = requestedAt ? (
    <Button
      label={t('settings.closeAccount.keep')}
      loading={cancelRequest.isPending}
      onPress={() => cancelRequest.mutate()}
    />
  ) : (
    <Button label={t(`settings.${action}.submit`)} tone="error" loading={mutation.isPending} onPress={confirmClosure} />
  );

  return (
    <Screen header={<ScreenHeader title={t(`settings.${action}.title`)} />} footer={footer}>
      <ErrorBanner error={requestedAt ? cancelRequest.error : mutation.error} />
      {requestedAt ? (
        <Banner tone="warning">{t('settings.closeAccount.requested', { date: formatDate(requestedAt) })}</Banner>
      ) : null}
      <ListCard title={t('settings.whatHappens')}>
        {Object.entries(EFFECT_ICONS[action]).map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            tone="neutral"
            title={t(`settings.${action}.${effect}.title`)}
            subtitle={t(`settings.${action}.${effect}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
