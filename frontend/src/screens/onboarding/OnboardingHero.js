import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, HeroCard, Icon, Row, Text, useKeyboardHeight } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';

const STEPS = ['company', 'bank', 'review'];

function Step({ label, isDone, isCurrent }) {
  const styles = useStyles();

  return (
    <Column fill gap="sm">
      <View style={[styles.track, isDone && styles.doneTrack]}>
        {isCurrent ? <View style={styles.currentFill} /> : null}
      </View>
      <Row gap="xs">
        {isDone ? <Icon name="checkmark" size={14} color="onGradient" /> : null}
        <Text variant="captionStrong" color="onGradient" style={styles.stepLabel}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}

/** The gradient header of the three onboarding steps. `doneStepCount` runs from 0 to 3. */
export function OnboardingHero({ icon, title, message, doneStepCount }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  // The form needs the room.
  if (useKeyboardHeight() > 0) {
    return (
      <HeroCard showRoad={false} style={[styles.hero, { paddingTop: insets.top + spacing.xs }]}>
        <Text variant="title" color="onGradient" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard showRoad={false} style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      <Row gap="lg">
        <View style={styles.tile}>
          <Icon name={icon} size={28} color="highlight" />
        </View>
        <Column fill>
          <Text variant="headline" color="onGradient" role="heading" maxFontSizeMultiplier={1.15}>
            {title}
          </Text>
        </Column>
      </Row>
      {message ? (
        <Text color="onGradientSecondary" maxFontSizeMultiplier={1.15}>
          {message}
        </Text>
      ) : null}
      <Row gap="xs" align="flex-start" style={styles.steps}>
        {STEPS.map((step, index) => (
          <Step
            key={step}
            label={t(`onboarding.steps.${step}`)}
            isDone={index < doneStepCount}
            isCurrent={index === doneStepCount}
          />
        ))}
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  hero: {
    borderRadius: 0,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    marginBottom: spacing.sm,
  },
  tile: {
    width: 56,
    height: 56,
    borderRadius: radius.card,
    backgroundColor: colors.gradientChip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  steps: { marginTop: spacing.xs },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.gradientChip },
  doneTrack: { backgroundColor: colors.onGradient },
  currentFill: { width: '50%', height: '100%', borderRadius: radius.pill, backgroundColor: colors.highlight },
  stepLabel: { flexShrink: 1 },
}));
