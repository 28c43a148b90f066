import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCitySearch } from '../hooks/useCitySearch';
import { spacing, useTheme } from '../theme';
import { formatCity } from '../utils/fuelRoutes';
import { Divider, ErrorBanner, Icon, ListRow, Text } from './ui';

const ICON_INSET = 50;

function CityRows({ cities, icon, onSelect }) {
  return cities.map(({ name, state, lat, lng }, index) => (
    <View key={formatCity({ name, state })}>
      {index > 0 ? <Divider inset={ICON_INSET} /> : null}
      <ListRow
        leading={<Icon name={icon} />}
        title={formatCity({ name, state })}
        onPress={() => onSelect({ name, state, lat, lng })}
      />
    </View>
  ));
}

/** The cities that match `text`, or `recentCities` while it is empty. Its rows reach the edges of a card. */
export function CitySuggestions({ text, recentCities = [], maxCount, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useCitySearch(text);

  if (text.trim() === '')
    return <CityRows cities={recentCities.slice(0, maxCount)} icon="time-outline" onSelect={onSelect} />;
  if (query.isError) {
    const action = { label: t('common.retry'), onPress: () => query.refetch() };
    return <ErrorBanner error={query.error} action={action} style={styles.message} />;
  }
  if (!query.data) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.message} />;
  }
  if (query.data.length === 0) {
    return (
      <Text variant="secondary" aria-live="polite" style={styles.message}>
        {t('fuel.city.noMatch')}
      </Text>
    );
  }
  return <CityRows cities={query.data.slice(0, maxCount)} icon="location-outline" onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  message: { margin: spacing.lg },
});
