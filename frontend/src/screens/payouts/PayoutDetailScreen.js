import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListSkeleton, QueryState, Screen, ScreenHeader, Text } from '../../components/ui';
import { BLOCKER_ACTIONS } from '../../constants/payouts';
import { ROUTES } from '../../constants/routes';
import { usePayoutStatement } from '../../hooks/usePayouts';
import { getPayoutBlocker, getPayoutKind } from '../../utils/payouts';
import { PayoutStatusSection } from './PayoutStatusSection';
import { StatementDetails } from './StatementDetails';
import { StatementTable } from './StatementTable';

export function PayoutDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const statementQuery = usePayoutStatement(route.params.payoutId);
  const payout = statementQuery.data;
  const action = payout && BLOCKER_ACTIONS[getPayoutBlocker(payout)];

  function openAboutInvoice(routeName) {
    navigation.navigate(routeName, { invoiceId: payout.invoiceId });
  }

  const header = (
    <ScreenHeader
      title={t(payout ? `payouts.kind.${getPayoutKind(payout)}` : 'payouts.statement.title')}
      subtitle={payout?.debtorName}
      actions={
        payout && (
          <IconButton
            icon="chatbubble-ellipses-outline"
            label={t('payouts.statement.askSupport')}
            onPress={() => openAboutInvoice(ROUTES.Support)}
          />
        )
      }
    />
  );
  const footer = action && (
    <Button label={t(action.labelKey)} icon={action.icon} onPress={() => openAboutInvoice(action.route)} />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={statementQuery.refetch}>
      <QueryState query={statementQuery} skeleton={<ListSkeleton showHero rowCount={3} />}>
        {(statement) => (
          <>
            <PayoutStatusSection payout={statement} />
            <StatementTable statement={statement} />
            {statement.kind === 'advance' ? (
              <Text variant="secondary" align="center">
                {t('payouts.statement.reserveNote')}
              </Text>
            ) : null}
            <StatementDetails statement={statement} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
