import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CutoffChip } from '../../components/CutoffChip';
import { Card, Column, HeroCard, Icon, RadioMark, Row, Text, Touchable } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';
import { formatCents } from '../../utils/money';

/** From $10,000.00 the hero size no longer fits beside the mark on a 320-wide phone. */
const LONG_AMOUNT_CENTS = 1_000_000;

function SelectedOption({ title, amountCents, lead, description, trailing }) {
  const styles = useStyles();

  return (
    <HeroCard>
      <Row align="flex-start" gap="sm">
        <View style={styles.mark}>
          <Icon name="checkmark-circle" size={28} color="onGradient" />
        </View>
        <Column fill>
          <Row justify="space-between" gap="sm" wrap style={styles.titleRow}>
            <Text variant="button" color="onGradient" style={styles.title}>
              {title}
            </Text>
            {trailing}
          </Row>
          <Text variant={amountCents < LONG_AMOUNT_CENTS ? 'hero' : 'headline'} color="onGradient">
            {formatCents(amountCents)}
          </Text>
          <Text variant="secondary" color="onGradientSecondary">
            {lead}. {description}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function UnselectedOption({ title, amountCents, lead, description }) {
  const styles = useStyles();

  return (
    <Card style={styles.unselected}>
      <Row align="flex-start" gap="sm">
        <View style={styles.mark}>
          <RadioMark selected={false} />
        </View>
        <Column fill>
          <Row style={styles.titleRow}>
            <Text variant="button" style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text variant="total">{formatCents(amountCents)}</Text>
          <Text variant="secondary">
            {lead}. {description}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** Factoring beside billing it yourself, in dollars and days. `choice` is `factor` or `bill`. */
export function ChoiceOptions({ choice, onChange, fees, deductions, payday, debtor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deductedCents = deductions.chargesCents + deductions.fuelCents;
  const options = {
    factor: {
      title: t('invoiceForm.choice.factorTitle', { payday }),
      amountCents: fees.advanceCents,
      lead: t('invoiceForm.choice.factorFee', { fee: formatCents(fees.feeCents) }),
      description:
        deductedCents > 0
          ? t('invoiceForm.choice.factorDeductions', { amount: formatCents(deductedCents) })
          : t('invoiceForm.choice.factorDescription'),
      trailing: <CutoffChip compact />,
    },
    bill: {
      title: t('invoiceForm.choice.billTitle'),
      amountCents: fees.amountCents,
      lead: debtor?.avgDaysToPay
        ? t('invoiceForm.choice.billDays', { count: debtor.avgDaysToPay })
        : t('invoiceForm.choice.billDaysUnknown'),
      description: t('invoiceForm.choice.billDescription'),
    },
  };

  return (
    <Column gap="md" role="radiogroup" aria-label={t('invoiceForm.choice.title')}>
      {Object.entries(options).map(([name, option]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === choice}
          onPress={() => onChange(name)}
          style={styles.option}
        >
          {name === choice ? <SelectedOption {...option} /> : <UnselectedOption {...option} />}
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  option: { borderRadius: radius.hero },
  unselected: { borderRadius: radius.hero, borderColor: colors.outline, paddingVertical: spacing.md },
  mark: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
  titleRow: { minHeight: 28 },
  title: { flexShrink: 1 },
}));
