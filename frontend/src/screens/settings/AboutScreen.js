import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { Card, ListCard, ListRow, Logo, Screen, ScreenHeader, showErrorToast, Text } from '../../components/ui';
import { spacing } from '../../theme';

const CREDITS = [
  { name: 'cities', icon: 'location-outline', url: 'https://www.geonames.org/' },
  { name: 'highways', icon: 'git-network-outline', url: 'https://www.naturalearthdata.com/' },
  { name: 'fonts', icon: 'text-outline', url: 'https://openfontlicense.org/' },
  { name: 'icons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
];

function openPage(url) {
  getAdapters().webBrowser.openPage(url).catch(showErrorToast);
}

export function AboutScreen() {
  const { t } = useTranslation();
  const privacyPolicyUrl = Constants.expoConfig?.extra?.privacyPolicyUrl;

  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <Card style={styles.brand}>
        <Logo size={72} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text variant="secondary">{t('settings.about.version', { version: Constants.expoConfig?.version })}</Text>
      </Card>
      {privacyPolicyUrl ? (
        <ListCard>
          <ListRow
            role="link"
            icon="lock-closed-outline"
            title={t('settings.about.privacyPolicy')}
            onPress={() => openPage(privacyPolicyUrl)}
          />
        </ListCard>
      ) : null}
      <ListCard title={t('settings.about.credits')}>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            role="link"
            icon={icon}
            tone="neutral"
            title={t(`settings.about.${name}.title`)}
            subtitle={t(`settings.about.${name}.subtitle`)}
            onPress={() => openPage(url)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
