import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FuelCardStatusBadge } from '../../../components/FuelCardStatusBadge';
import { Column, HeroCard, Logo, Row, Text } from '../../../components/ui';
import { useAccount } from '../../../hooks/useAccount';
import { fonts, spacing, useTheme } from '../../../theme';
import { describeHolder } from '../../../utils/fuelCards';

const CHIP_CONTACTS_PATH = 'M14 0v32M28 0v32M0 11h14M0 21h14M28 11h14M28 21h14M14 16h14';
const MASKED_GROUP = '••••';

function CardNumber({ last4 }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={last4 ? t('fuelCard.endingIn', { last4 }) : t('fuelCard.noNumber')}>
      <Text aria-hidden color="onGradient" maxFontSizeMultiplier={1} style={styles.number}>
        {[MASKED_GROUP, MASKED_GROUP, MASKED_GROUP, last4 ?? MASKED_GROUP].join(' ')}
      </Text>
    </View>
  );
}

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
          <Text variant="title" color="onGradient" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
        </Row>
        {card ? <FuelCardStatusBadge status={card.status} /> : null}
      </Row>
      <Svg width={42} height={32} aria-hidden>
        <Rect width={42} height={32} rx={7} fill={isBlocked ? colors.paperLine : colors.highlight} />
        <Path d={CHIP_CONTACTS_PATH} stroke={colors.night} strokeOpacity={0.3} fill="none" />
      </Svg>
      <Column gap="xs">
        <CardNumber last4={card?.last4} />
        <Row align="flex-end">
          <Column fill>
            <Text variant="label" color="onGradientSecondary" numberOfLines={2}>
              {card ? describeHolder(card, t) : carrier.legalName}
            </Text>
          </Column>
          <Text variant="label" color="onGradient">
            {t('fuelCard.brand')}
          </Text>
        </Row>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 196, justifyContent: 'space-between', paddingHorizontal: 20, paddingVertical: spacing.lg + 2 },
  number: { fontFamily: fonts.mono, fontSize: 20, lineHeight: 26, letterSpacing: 0.8 },
});
