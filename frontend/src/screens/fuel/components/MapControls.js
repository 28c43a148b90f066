import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton, Row, Text } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../theme';
import { getScaleLimitsCents } from '../../../utils/fuelPrices';
import { formatCents } from '../../../utils/money';
import { MAP_CONTROLS_HEIGHT } from '../useMapLayout';
import { PriceDot } from './MapMarks';

function PriceLegend({ scale }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lowCents, lastMiddleCents, highCents } = getScaleLimitsCents(scale);
  const labelsByTier = {
    low: `<${formatCents(lowCents)}`,
    middle: `${formatCents(lowCents)}–${formatCents(lastMiddleCents).replace('$', '')}`,
    high: `${formatCents(highCents)}+`,
  };

  return (
    <Row gap="sm" wrap role="group" aria-label={t('fuel.map.legend')} style={styles.legend}>
      {Object.entries(labelsByTier).map(([tier, label]) => (
        <Row key={tier} gap="xs">
          <PriceDot tier={tier} size={10} />
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The legend and the locate button. They follow the list's sheet down, and are covered when it rises. */
export function MapControls({ layout, sheetPosition, scale, onLocate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const restingTop = layout.height - layout.sheetHeight;
  const followStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: Math.max(sheetPosition.get(), restingTop) - MAP_CONTROLS_HEIGHT }] }),
    [sheetPosition, restingTop],
  );

  return (
    <Animated.View style={[styles.controls, followStyle]}>
      {scale ? <PriceLegend scale={scale} /> : <View />}
      <IconButton icon="locate-outline" color="primary" label={t('fuel.map.locate')} onPress={onLocate} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  controls: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: MAP_CONTROLS_HEIGHT - spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  legend: {
    flexShrink: 1,
    rowGap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
