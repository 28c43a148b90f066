import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Logo, Row, Text, useFontScale } from '../../components/ui';
import { spacing, useTheme } from '../../theme';
import { RoadIllustration } from './RoadIllustration';

const BENEFIT_ICONS = { pay: 'flash-outline', fuel: 'water-outline', paperwork: 'scan-outline' };
/** Below this window height, divided by the font scale, the benefits give their room to the form. */
const MIN_HEIGHT_FOR_BENEFITS = 780;

export function SignInHero() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTall = useSafeAreaFrame().height / useFontScale() >= MIN_HEIGHT_FOR_BENEFITS;

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      locations={[0, 0.7]}
      style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}
    >
      <Row gap="sm">
        <Logo bare size={42} />
        <Text variant="headline" color="onGradient">
          {t('common.appName')}
        </Text>
      </Row>
      <Text variant={isTall ? 'display' : 'headline'} color="onGradient" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
      {isTall ? (
        <Column gap="sm">
          {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
            <Row key={benefit}>
              <Icon name={icon} size={20} color="onGradientSecondary" />
              <Column fill>
                <Text color="onGradientSecondary">{t(`auth.benefits.${benefit}`)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      ) : null}
      <View style={styles.illustration}>
        <RoadIllustration />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  illustration: { flexGrow: 1, minHeight: 132, marginTop: -spacing.md, marginHorizontal: -spacing.xl },
  tagline: { marginTop: spacing.sm },
});
