import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusBadge } from '../../components/account';
import { Column, HeroCard, HeroPanel, Icon, Row, Text, Touchable } from '../../components/ui';
import { CARRIER_STATUS_BADGES } from '../../constants/accountStatus';
import { useAccount } from '../../hooks/useAccount';
import { radius, spacing } from '../../theme';
import { formatRate } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { Avatar } from './Avatar';

export function ProfileCard({ onPress }) {
  const { t } = useTranslation();
  const { user, carrier } = useAccount();
  const name = user.name ?? user.email;

  return (
    <Touchable aria-label={joinParts(t('settings.profile.title'), name)} onPress={onPress} style={styles.target}>
      <HeroCard showRoad={false}>
        <Row>
          <Avatar name={name} />
          <Column fill>
            <Text variant="title" color="onGradient">
              {name}
            </Text>
            <Text variant="secondary" color="onGradientSecondary">
              {joinParts(t(`settings.roles.${user.role}`), carrier.legalName)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </Row>
        {carrier.company ? (
          <HeroPanel style={styles.panel}>
            <Row justify="space-between" gap="sm" wrap>
              <Text variant="secondary" color="onGradient">
                {t('settings.terms.summary', {
                  advanceRate: formatRate(carrier.company.advanceRateBps),
                  feeRate: formatRate(carrier.company.feeRateBps),
                })}
              </Text>
              <StatusBadge badge={CARRIER_STATUS_BADGES[carrier.status]} />
            </Row>
          </HeroPanel>
        ) : null}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.hero },
  panel: { paddingVertical: spacing.sm },
});
