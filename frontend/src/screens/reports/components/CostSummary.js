import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Stat, StatRow, TotalRow } from '../../../components/ui';
import { spacing } from '../../../theme';
import { calculateMillsPerGallon, formatGallons } from '../../../utils/fuelCards';
import { formatCents, formatMills } from '../../../utils/money';
import { formatShare } from '../../../utils/reportFigures';

export function CostSummary({ totals }) {
  const { t } = useTranslation();
  const priceMills = calculateMillsPerGallon(totals.dieselCents, totals.dieselMilligallons);
  const fuelCaption =
    priceMills === null
      ? t('fuelCard.savings.noGallons')
      : t('fuelCard.gallonsAt', {
          gallons: formatGallons(totals.dieselMilligallons, 0),
          price: formatMills(priceMills),
        });

  return (
    <Card padded={false}>
      <View style={styles.figures}>
        <StatRow wrap>
          <Stat
            label={t('reports.figure.fees')}
            value={formatCents(totals.feeCents)}
            caption={t('reports.shareOfRevenue', { share: formatShare(totals.feeCents, totals.revenueCents) })}
          />
          <Stat label={t('reports.figure.fuel')} value={formatCents(totals.fuelCents)} caption={fuelCaption} />
        </StatRow>
      </View>
      <TotalRow
        label={t('reports.figure.net')}
        value={formatCents(totals.netCents)}
        tone={totals.netCents < 0 ? 'warning' : 'success'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
