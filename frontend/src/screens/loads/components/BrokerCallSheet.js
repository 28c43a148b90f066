import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet, Text } from '../../../components/ui';
import { createStyles, radius, spacing } from '../../../theme';

/** `brokerCall` is the result of `useBrokerCall`. */
export function BrokerCallSheet({ brokerCall }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { load, call, isSheetVisible, dialAgain, closeSheet } = brokerCall;
  if (!call) return null;

  return (
    <Sheet
      visible={isSheetVisible}
      onClose={closeSheet}
      title={t('loads.call.title')}
      subtitle={t('loads.lane', { replace: load })}
    >
      <Column gap="xs" align="center" style={styles.reference}>
        <Text variant="label" color="onPrimaryContainer" align="center">
          {t('loads.call.reference')}
        </Text>
        <Text variant="hero" color="onPrimaryContainer" selectable>
          {call.reference}
        </Text>
      </Column>
      <Text variant="secondary">{t('loads.call.explanation', { replace: load })}</Text>
      <Button icon="call-outline" label={t('loads.call.dial', { phone: call.supportPhone })} onPress={dialAgain} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  reference: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.primaryContainer },
}));
