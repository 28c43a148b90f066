import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CutoffChip } from '../../components/CutoffChip';
import { Card, Column, HeroCard, Icon, RadioMark, Row, Text, Touchable, useIsCompact } from '../../components/ui';
import { createStyles, radius, spacing } from '../../theme';
import { formatCents } from '../../utils/money';

/** From $10,000.00 the hero size no longer fits beside the mark on a 320-wide phone. */
const LONG_AMOUNT_CENTS = 1_000_000;

function OptionCard({ isSelected, title, amountCents, lead, description, chip }) {
  const styles = useStyles();
  const Container = isSelected ? HeroCard : Card;
  const color = isSelected ? 'onGradient' : 'text';
  const isTooLongForHero = useIsCompact() && amountCents >= LONG_AMOUNT_CENTS;

  return (
    <Container style={!isSelected && styles.unselected}>
      <Row align="flex-start" gap="sm">
        <View style={styles.mark}>
          {isSelected ? <Icon name="checkmark-circle" size={28} color={color} /> : <RadioMark selected={false} />}
        </View>
        <Column fill>
          <Row justify="space-between" gap="sm" wrap style={styles.titleRow}>
            <Text variant="button" color={color} style={styles.title}>
              {title}
            </Text>
            {isSelected ? chip : null}
          </Row>
          <Text variant={isSelected && !isTooLongForHero ? 'hero' : 'total'} color={color}>
            {formatCents(amountCents)}
          </Text>
          <Text variant="secondary" color={isSelected ? 'onGradientSecondary' : 'textSecondary'}>
            {lead}. {description}
          </Text>
        </Column>
      </Row>
    </Container>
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
      chip: <CutoffChip countdownOnly />,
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
          <OptionCard isSelected={name === choice} {...option} />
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
