import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GradeBadge } from '../../../components/debtors';
import { Banner, Card, ListRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { joinParts } from '../../../utils/text';

export function BrokerCard({ load }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const canCheckCredit = isOwner && load.brokerDebtorId !== null;
  const subtitle = joinParts(
    t('loads.broker.mcNumber', { number: load.brokerMcNumber }),
    load.brokerDaysToPay === null
      ? t('loads.broker.noHistory')
      : t('loads.broker.daysToPay', { count: load.brokerDaysToPay }),
  );

  return (
    <Card padded={false} title={t('loads.broker.title')}>
      <ListRow
        leading={<GradeBadge grade={load.brokerGrade} />}
        title={load.brokerName}
        subtitle={subtitle}
        onPress={
          canCheckCredit ? () => navigation.navigate(ROUTES.CreditCheck, { debtorId: load.brokerDebtorId }) : undefined
        }
      />
      <Banner
        tone={load.isFactorable ? 'success' : 'warning'}
        icon={load.isFactorable ? 'shield-checkmark-outline' : 'warning-outline'}
        style={styles.approval}
      >
        {t(load.isFactorable ? 'loads.broker.approved' : 'loads.broker.notApproved')}
      </Banner>
    </Card>
  );
}

const styles = StyleSheet.create({
  approval: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
