import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, FirstLine, Row, Text, useIsCompact } from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { createStyles, spacing, TONES } from '../../theme';
import { buildTimelineSteps } from '../../utils/invoices';
import { StepMarker } from './StepMarker';

const SETBACK_TONES = {
  rejected: 'error',
  advance_returned: 'error',
  payment_reversed: 'error',
  closed_unpaid: 'error',
  closed_short: 'warning',
  withdrawn: 'neutral',
};
const PAYMENT_EVENTS = ['funded', 'paid_by_debtor', 'shortfall_recovered', 'marked_paid'];

function getTone({ kind, isCurrent }) {
  return SETBACK_TONES[kind] ?? (isCurrent && PAYMENT_EVENTS.includes(kind) ? 'success' : 'info');
}

function TimelineStep({ step, nextStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const isCompact = useIsCompact();
  const { kind, at, rejectReason, isCurrent, isUpcoming, expectedInDays } = step;
  const tone = getTone(step);
  const label = t(isUpcoming ? `invoices.timeline.upcoming.${kind}` : `invoices.timeline.${kind}`);
  const time = at
    ? dates.formatDateTime(at)
    : expectedInDays && t('invoices.timeline.inDays', { count: expectedInDays });
  const inactiveColor = isUpcoming ? 'textSecondary' : 'text';

  return (
    <Row
      role="listitem"
      accessible
      aria-label={isUpcoming && !time ? t('invoices.timeline.notYet', { step: label }) : undefined}
      align="stretch"
    >
      <Column align="center">
        <FirstLine variant="body">
          <StepMarker tone={tone} isUpcoming={isUpcoming} isCurrent={isCurrent} />
        </FirstLine>
        {nextStep ? <View style={[styles.line, nextStep.isUpcoming && styles.upcomingLine]} /> : null}
      </Column>
      <Column fill style={nextStep && styles.spacedText}>
        <View style={!isCompact && styles.heading}>
          <Text
            variant={isCurrent ? 'bodyStrong' : 'body'}
            color={isCurrent ? TONES[tone].text : inactiveColor}
            style={styles.label}
          >
            {label}
          </Text>
          {time ? <Text variant="secondary">{time}</Text> : null}
        </View>
        {rejectReason ? <Text variant="secondary">{t(`invoices.rejectReason.${rejectReason}`)}</Text> : null}
      </Column>
    </Row>
  );
}

export function Timeline({ invoice }) {
  const { t } = useTranslation();
  const steps = buildTimelineSteps(invoice, useDates().today);

  return (
    <Card>
      <View role="list" aria-label={t('invoices.timeline.label')}>
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} nextStep={steps[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  line: { flex: 1, width: 2, backgroundColor: colors.primary },
  upcomingLine: { backgroundColor: colors.divider },
  spacedText: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
}));
