import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedSignOut } from '../../components/account';
import { FuelCardStatusBadge } from '../../components/FuelCardStatusBadge';
import { TruckSheet } from '../../components/TruckSheet';
import { Badge, ListCard, ListRow, Screen, TabHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useDates } from '../../hooks/useDates';
import { useFuelCards } from '../../hooks/useFuelCards';
import { useReport } from '../../hooks/useReports';
import { useUnreadSupportCount } from '../../hooks/useSupport';
import { useTeam } from '../../hooks/useTeam';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatDollars } from '../../utils/money';
import { PreferenceRow } from './PreferenceRow';
import { ProfileCard } from './ProfileCard';

const THEMES = ['system', 'light', 'dark'];
const LANGUAGES = ['system', 'en', 'es'];

function ReportsRow({ onPress }) {
  const { t } = useTranslation();
  const { today, formatPattern } = useDates();
  const totals = useReport().data?.totals;

  return (
    <ListRow
      icon="bar-chart-outline"
      title={t('settings.more.reports')}
      trailing={
        totals &&
        t('settings.more.revenue', { amount: formatDollars(totals.revenueCents), month: formatPattern(today, 'MMM') })
      }
      onPress={onPress}
    />
  );
}

function ToolsCard({ navigate }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const unreadCount = useUnreadSupportCount();
  const cards = useFuelCards().data?.cards;

  return (
    <ListCard>
      {isOwner ? <ReportsRow onPress={() => navigate(ROUTES.Reports)} /> : null}
      {isOwner ? (
        <ListRow icon="cash-outline" title={t('settings.more.payouts')} onPress={() => navigate(ROUTES.Payouts)} />
      ) : null}
      {isOwner ? (
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.more.creditCheck')}
          onPress={() => navigate(ROUTES.CreditCheck)}
        />
      ) : null}
      <ListRow
        icon="card-outline"
        title={t('settings.more.fuelCard')}
        trailing={cards?.length === 1 && <FuelCardStatusBadge status={cards[0].status} />}
        onPress={() => navigate(ROUTES.FuelCard)}
      />
      <ListRow
        icon="chatbubbles-outline"
        title={t('settings.more.support')}
        trailing={unreadCount > 0 && <Badge label={t('settings.more.unread', { count: unreadCount })} tone="info" />}
        onPress={() => navigate(ROUTES.Support)}
      />
    </ListCard>
  );
}

function SettingsCard({ navigate, onOpenTruck }) {
  const { t } = useTranslation();
  const { carrier, isOwner } = useAccount();
  const { theme, setTheme, language, setLanguage } = usePreferencesStore();
  const drivers = useTeam({ enabled: isOwner }).data?.members.filter((member) => member.role === 'driver');
  const bankAccount = carrier.company?.bankAccount;

  return (
    <ListCard>
      {isOwner ? (
        <ListRow
          icon="people-outline"
          tone="neutral"
          title={t('settings.team.title')}
          trailing={drivers && t('settings.team.driverCount', { count: drivers.length })}
          onPress={() => navigate(ROUTES.Team)}
        />
      ) : null}
      {isOwner ? (
        <ListRow
          icon="business-outline"
          tone="neutral"
          title={t('settings.company.title')}
          trailing={bankAccount && `••${bankAccount.last4}`}
          onPress={() => navigate(ROUTES.Company)}
        />
      ) : null}
      <ListRow icon="speedometer-outline" tone="neutral" title={t('settings.more.truck')} onPress={onOpenTruck} />
      <ListRow
        icon="notifications-outline"
        tone="neutral"
        title={t('settings.notifications.title')}
        onPress={() => navigate(ROUTES.Notifications)}
      />
      <PreferenceRow
        icon="contrast-outline"
        title={t('settings.more.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      <PreferenceRow
        icon="language-outline"
        title={t('settings.more.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <ListRow
        icon="information-circle-outline"
        tone="neutral"
        title={t('settings.about.title')}
        onPress={() => navigate(ROUTES.About)}
      />
    </ListCard>
  );
}

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { refetch } = useAccount();
  const confirmSignOut = useConfirmedSignOut();
  const [isTruckOpen, setIsTruckOpen] = useState(false);

  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} />} onRefresh={refetch}>
      <ProfileCard onPress={() => navigation.navigate(ROUTES.Profile)} />
      <ToolsCard navigate={navigation.navigate} />
      <SettingsCard navigate={navigation.navigate} onOpenTruck={() => setIsTruckOpen(true)} />
      <ListCard>
        <ListRow
          icon="log-out-outline"
          tone="error"
          title={t('common.signOut')}
          titleColor="error"
          showChevron={false}
          onPress={confirmSignOut}
        />
      </ListCard>
      <TruckSheet visible={isTruckOpen} onClose={() => setIsTruckOpen(false)} />
    </Screen>
  );
}
