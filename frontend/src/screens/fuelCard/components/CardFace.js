import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FuelCardStatusBadge } from '../../../components/FuelCardStatusBadge';
import { Column, HeroCard, Logo, Row, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { fonts, spacing, useTheme } from '../../../theme';
import { describeHolder } from '../../../utils/fuelCards';

const CHIP_CONTACTS_PATH = 'M14 0v32M28 0v32M0 11h14M0 21h14M28 11h14M28 21h14M14 16h14';
const MASKED_GROUP = '••••';

/** The plastic card, grey while it cannot be used. Without a `card` it is a sample. */
export function CardFace({ card }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { carrier } = useAccount();
  const isBlocked = card?.status === 'locked' || card?.status === 'closed';

  return (
    <HeroCard gradient={isBlocked ? [colors.stoppedCardStart, colors.stoppedCardEnd] : undefined} style={styles.face}>
      <Row justify="space-between" gap="sm" wrap>
        <Row gap="sm">
          <Logo bare size={28} />
          <Row gap="sm" align="baseline">
            <Text variant="title" color="onGradient" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
            <Text variant="secondary" color="onGradientSecondary" maxFontSizeMultiplier={1.2}>
              {t('fuelCard.brand')}
            </Text>
          </Row>
        </Row>
        {card ? <FuelCardStatusBadge status={card.status} /> : null}
      </Row>
      <Svg width={42} height={32} aria-hidden>
        <Rect width={42} height={32} rx={7} fill={isBlocked ? colors.paperLine : colors.highlight} />
        <Path d={CHIP_CONTACTS_PATH} stroke={colors.night} strokeOpacity={0.3} fill="none" />
      </Svg>
      <Column gap="xs">
        <Text
          color="onGradient"
          aria-label={card?.last4 ? t('fuelCard.endingIn', { last4: card.last4 }) : t('fuelCard.noNumber')}
          maxFontSizeMultiplier={1}
          style={styles.number}
        >
          {[MASKED_GROUP, MASKED_GROUP, MASKED_GROUP, card?.last4 ?? MASKED_GROUP].join(' ')}
        </Text>
        <Text variant="label" color="onGradientSecondary" numberOfLines={2}>
          {card ? describeHolder(card, t) : carrier.legalName}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 196, justifyContent: 'space-between', paddingHorizontal: 20, paddingVertical: spacing.lg + 2 },
  number: { fontFamily: fonts.mono, fontSize: 20, lineHeight: 26, letterSpacing: 0.8 },
});
