import { useTranslation } from 'react-i18next';

import { ColumnChart } from '../../components/charts';
import {
  Card,
  EmptyState,
  HeroCard,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDates } from '../../hooks/useDates';
import { useFuelSavings } from '../../hooks/useFuelCards';
import { openTab } from '../../navigation/tabs';
import { spacing } from '../../theme';
import { describeSavingsRate } from '../../utils/fuelCards';
import { formatCents } from '../../utils/money';

const CHARTED_MONTH_COUNT = 6;

function SavingsDetails({ savings, navigation }) {
  const { t } = useTranslation();
  const dates = useDates();
  const activeMonths = savings.months.filter(({ spentCents }) => spentCents !== 0);
  const describeRate = ({ savingsCents, dieselMilligallons }) =>
    describeSavingsRate(savingsCents, dieselMilligallons, t);
  const columns = savings.months
    .slice(0, CHARTED_MONTH_COUNT)
    .reverse()
    .map((totals) => ({
      key: totals.month,
      label: dates.formatPattern(totals.month, 'MMM'),
      title: dates.formatMonthTitle(totals.month),
      cents: totals.savingsCents,
      detail: describeRate(totals),
    }));

  if (activeMonths.length === 0) {
    const action = { label: t('fuelCard.charges.findDiesel'), onPress: () => openTab(navigation, ROUTES.Fuel) };
    return (
      <EmptyState
        icon="water-outline"
        tone="success"
        title={t('fuelCard.savings.empty')}
        message={t('fuelCard.savings.method')}
        action={action}
      />
    );
  }
  return (
    <>
      <HeroCard
        label={t('fuelCard.savings.total')}
        value={formatCents(savings.savingsCents)}
        caption={describeRate(savings)}
      />
      <Card title={t('fuelCard.savings.chart')}>
        <ColumnChart label={t('fuelCard.savings.chart')} columns={columns} />
      </Card>
      <ListCard dividerInset={spacing.lg}>
        {activeMonths.map((totals) => (
          <ListRow
            key={totals.month}
            title={dates.formatMonthTitle(totals.month)}
            subtitle={describeRate(totals)}
            value={formatCents(totals.savingsCents)}
            trailing={
              <Text variant="caption">{t('fuelCard.savings.spent', { amount: formatCents(totals.spentCents) })}</Text>
            }
          />
        ))}
      </ListCard>
      <Text variant="secondary" align="center">
        {t('fuelCard.savings.method')}
      </Text>
    </>
  );
}

export function SavingsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFuelSavings();

  return (
    <Screen header={<ScreenHeader title={t('fuelCard.links.savings')} />} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ListSkeleton showHero />}>
        {(savings) => <SavingsDetails savings={savings} navigation={navigation} />}
      </QueryState>
    </Screen>
  );
}
