import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CityField } from '../../../components/CityField';
import { CitySuggestions } from '../../../components/CitySuggestions';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  OfflineBanner,
  TabHeader,
  Text,
  useBottomPadding,
} from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { setTripCity, useFuelTripStore } from '../../../stores/fuelTripStore';
import { createStyles, sizes, spacing } from '../../../theme';

/** Keeps the field far enough above the keyboard for the first suggestions to show. */
const SUGGESTION_CLEARANCE = 3 * sizes.control;

/** More would push the way to Settings off the screen. */
const MAX_SUGGESTION_COUNT = 4;

const selectCity = (city) => setTripCity('originCity', city);

/** Asks for a city when the phone gives no position. `location` is the result of `useDeviceLocation`. */
export function CityPrompt({ location }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const recentCities = useFuelTripStore((state) => state.recentCities);
  const [text, setText] = useState('');

  return (
    <View style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}>
      <TabHeader
        title={t('common.tabs.Fuel')}
        actions={
          <Button
            variant="secondary"
            size="pill"
            icon="card-outline"
            label={t('fuel.card')}
            onPress={() => navigation.navigate(ROUTES.FuelCard)}
          />
        }
      />
      <KeyboardAwareScrollView
        bottomOffset={SUGGESTION_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <OfflineBanner />
        <Card padded={false} style={styles.card}>
          <Column gap="md" style={styles.question}>
            <Column gap="xs" align="center">
              <IconTile icon="location-outline" size={72} round />
              <Text variant="title" role="heading" align="center" style={styles.title}>
                {t('fuel.city.title')}
              </Text>
              <Text variant="secondary" align="center">
                {t(`fuel.city.${location.status}.message`)}
              </Text>
            </Column>
            <CityField
              label={t('fuel.city.label')}
              placeholder={t('fuel.city.placeholder')}
              value={text}
              onChangeText={setText}
              onSelect={selectCity}
            />
          </Column>
          <CitySuggestions
            text={text}
            recentCities={recentCities}
            maxCount={MAX_SUGGESTION_COUNT}
            onSelect={selectCity}
          />
        </Card>
        <ListCard style={styles.card}>
          <ListRow
            icon="navigate-outline"
            tone="neutral"
            title={t('fuel.city.useLocation')}
            subtitle={t(`fuel.city.${location.status}.hint`)}
            action={
              <Button
                variant="tonal"
                size="small"
                label={t(`fuel.city.${location.status}.action`)}
                onPress={location.enableLocation}
              />
            }
          />
        </ListCard>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { boxShadow: `0 4px 16px ${colors.shadow}` },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  question: { padding: spacing.lg, paddingTop: spacing.xl },
  title: { marginTop: spacing.sm },
}));
