import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Column, EmptyState, Icon, Monogram, Row, Text, useIsCompact } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { createStyles, spacing } from '../../theme';
import { formatRate } from '../../utils/money';

const STEP_NAMES = ['rateConfirmation', 'bol', 'payment'];

function GuideStep({ name, position, isLast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rate = formatRate(useAccount().carrier.company.advanceRateBps);

  return (
    <Row align="stretch" accessible>
      <Column align="center">
        <Monogram text={String(position)} tone={isLast ? 'success' : 'info'} size={32} round />
        {isLast ? null : <View style={styles.connector} />}
      </Column>
      <Column fill style={!isLast && styles.spacedText}>
        <Text variant="bodyStrong">{t(`funding.steps.${name}.title`, { rate })}</Text>
        <Text variant="secondary">{t(`funding.steps.${name}.hint`)}</Text>
      </Column>
    </Row>
  );
}

/** The owner's empty state. `action` holds the props of its button. */
export function FirstInvoiceGuide({ action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // In a compact layout, a button under the steps would be off the screen.
  const isCompact = useIsCompact();

  return (
    <>
      {isCompact && action ? <Button {...action} /> : null}
      <EmptyState
        title={t('invoices.list.emptyTitle')}
        message={t('invoices.list.emptyMessage')}
        action={isCompact ? undefined : action}
      >
        <View>
          {STEP_NAMES.map((name, index) => (
            <GuideStep key={name} name={name} position={index + 1} isLast={name === STEP_NAMES.at(-1)} />
          ))}
        </View>
      </EmptyState>
      <Row gap="sm" justify="center">
        <Icon name="shield-checkmark-outline" size={16} />
        <Text variant="caption" style={styles.footnote}>
          {t('funding.noCommitment')}
        </Text>
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, borderRadius: 1, backgroundColor: colors.divider },
  spacedText: { paddingBottom: spacing.sm },
  footnote: { flexShrink: 1 },
}));
