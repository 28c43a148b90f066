import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InvoiceStatusBadge } from '../../components/InvoiceStatusBadge';
import { Column, FigureCard, Row, Text } from '../../components/ui';
import { BILLED_STATES } from '../../constants/invoices';
import { useDates } from '../../hooks/useDates';
import { createStyles } from '../../theme';
import { formatCents } from '../../utils/money';
import { StepMarker } from './StepMarker';

const REJECTION_STEPS = [
  { status: 'submitted' },
  { status: 'in_review' },
  { status: 'rejected', tone: 'error' },
  { status: 'funded', isUpcoming: true },
];

/** Where on its way to funding the invoice stopped. The timeline says the same to a screen reader. */
function RejectionProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLineStyle = (step) => [styles.line, step && (step.isUpcoming ? styles.upcomingLine : styles.doneLine)];

  return (
    <View style={styles.steps} aria-hidden>
      {REJECTION_STEPS.map((step, index) => (
        <Column key={step.status} fill gap="xs" align="center">
          <Row gap="xs" style={styles.track}>
            <View style={getLineStyle(index > 0 && step)} />
            <StepMarker tone={step.tone} isUpcoming={step.isUpcoming} isCurrent={Boolean(step.tone)} />
            <View style={getLineStyle(REJECTION_STEPS[index + 1])} />
          </Row>
          <Text variant="caption" color={step.tone} align="center" maxFontSizeMultiplier={1.2}>
            {t(`invoices.status.${step.status}`)}
          </Text>
        </Column>
      ))}
    </View>
  );
}

/** Heads an invoice that is not being factored: a draft, or a rejected or withdrawn one. */
export function AmountCard({ invoice }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, billingState, amountCents, rejectedAt } = invoice;
  const state = status === 'draft' && BILLED_STATES.includes(billingState) ? billingState : status;
  const valueProps =
    amountCents === null
      ? { value: t('invoices.summary.noAmount'), valueVariant: 'total', valueColor: 'textSecondary' }
      : { value: formatCents(amountCents) };

  return (
    <FigureCard
      label={t('invoices.summary.invoiceAmount')}
      caption={t(`invoices.summary.${state}`, { time: rejectedAt && dates.formatDateTime(rejectedAt) })}
      trailing={<InvoiceStatusBadge invoice={invoice} />}
      {...valueProps}
    >
      {status === 'rejected' ? <RejectionProgress /> : null}
    </FigureCard>
  );
}

const useStyles = createStyles((colors) => ({
  steps: { flexDirection: 'row' },
  track: { alignSelf: 'stretch' },
  line: { flex: 1, height: 2 },
  doneLine: { backgroundColor: colors.primary },
  upcomingLine: { backgroundColor: colors.divider },
}));
