import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { radius, sizes, spacing, useTheme } from '../../theme';
import { ListCard } from './Card';
import { Column, Row } from './Layout';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A pulsing block that stands for content still loading. */
export function Skeleton({ width = '100%', height = 16, borderRadius = spacing.sm }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.divider }, !isMotionReduced && PULSE]}
    />
  );
}

/** Loading fields or cards, one for each of `heights`. */
export function BlockSkeleton({ heights, label }) {
  const { t } = useTranslation();

  return (
    <Column gap="md" accessible role="progressbar" aria-label={label ?? t('common.loading')}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radius.card} />
      ))}
    </Column>
  );
}

/** A card of loading rows, under a loading hero card if `showHero` is set. */
export function ListSkeleton({ rowCount = 5, showHero = false }) {
  const { t } = useTranslation();

  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {showHero ? <Skeleton height={148} borderRadius={radius.hero} /> : null}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ padding: spacing.lg }}>
            <Skeleton width={sizes.tile} height={sizes.tile} borderRadius={radius.field} />
            <Column fill gap="sm">
              <Skeleton width="75%" />
              <Skeleton width="45%" height={12} />
            </Column>
            <View>
              <Skeleton width={64} />
            </View>
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}
