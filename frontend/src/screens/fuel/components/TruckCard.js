import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, LinkButton, Row, SegmentedControl, Text } from '../../../components/ui';
import { setFuelLevel, useFuelTripStore } from '../../../stores/fuelTripStore';

/** The marks of a fuel gauge, each with its share of the tank. */
const GAUGE_MARKS = { '1/8': 0.125, '1/4': 0.25, '1/2': 0.5, '3/4': 0.75 };

/** What the plan starts from: the fuel gauge and the truck's figures. */
export function TruckCard({ truck, onEdit }) {
  const { t } = useTranslation();
  const fuelLevel = useFuelTripStore((state) => state.fuelLevel);
  const options = [
    ...Object.entries(GAUGE_MARKS).map(([label, value]) => ({ label, value })),
    { label: t('fuel.plan.full'), value: 1 },
  ];

  return (
    <Card title={t('fuel.plan.fuelLevel')}>
      <SegmentedControl label={t('fuel.plan.fuelLevel')} options={options} value={fuelLevel} onChange={setFuelLevel} />
      <Row gap="sm">
        <Icon name="speedometer-outline" size={20} />
        <Column fill>
          <Text variant="secondary">{t('fuel.plan.truckSummary', truck)}</Text>
        </Column>
        <LinkButton
          label={t('common.change')}
          aria-label={t('fuel.truck.change')}
          onPress={onEdit}
          style={styles.link}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-end' },
});
