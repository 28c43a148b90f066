import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ROUTES } from '../constants/routes';
import { useDates } from '../hooks/useDates';
import { useFuelCards } from '../hooks/useFuelCards';
import { sizes, spacing } from '../theme';
import { formatCents } from '../utils/money';
import { Card, Column, IconTile, Text } from './ui';

/** This month's fuel savings, or a way to the card while there are none to show. */
export function FuelSavingsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { data: overview } = useFuelCards();
  const hasIssuedCard = overview?.cards.some((card) => card.last4);

  return (
    <Card padded={false} onPress={() => navigation.navigate(ROUTES.FuelCard)} style={styles.tile}>
      <IconTile icon="water-outline" tone="success" size={36} />
      <Column fill>
        <Text variant="caption">
          {hasIssuedCard
            ? t('fuelCard.tile.saved', { month: dates.formatPattern(dates.today, 'MMM') })
            : t('fuelCard.tile.offer')}
        </Text>
        <Text variant={hasIssuedCard ? 'amount' : 'secondaryStrong'} color="success">
          {hasIssuedCard ? formatCents(overview.monthSavingsCents) : t('fuelCard.title')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
