import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AmountField,
  Column,
  Divider,
  FieldFrame,
  Icon,
  LinkButton,
  Row,
  Text,
  Touchable,
  useIsCompact,
} from '../../components/ui';
import { MAX_CHARGE_COUNT } from '../../constants/drafts';
import { sizes, spacing } from '../../theme';
import { addCharge, getSignedCents, isAmountInvalid, removeCharge, sumCharges } from '../../utils/draftValues';
import { formatCents } from '../../utils/money';
import { ChargeSheet } from './ChargeSheet';

function ChargeRow({ charge, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.charge}>
      <Column fill>
        <Text>{t(`invoiceForm.chargeKinds.${charge.kind}`)}</Text>
        {charge.description ? <Text variant="secondary">{charge.description}</Text> : null}
      </Column>
      <Text variant="amount">{formatCents(getSignedCents(charge))}</Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

/** The amount: typed as one figure, or added up from charge lines. */
export function AmountSection({ values, onChange, error, ...fieldProps }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isTyping, setIsTyping] = useState(false);
  const [sheet, setSheet] = useState({ isOpen: false });
  const { charges } = values;

  function saveCharge(charge) {
    const replaceCharge = (other, index) => (index === sheet.index ? charge : other);
    onChange(sheet.charge ? { charges: charges.map(replaceCharge) } : addCharge(values, charge));
  }

  const footer = (
    <>
      <View style={styles.divider}>
        <Divider />
      </View>
      {charges.map((charge, index) => (
        <ChargeRow key={index} charge={charge} onPress={() => setSheet({ isOpen: true, charge, index })} />
      ))}
      {charges.length < MAX_CHARGE_COUNT ? (
        <Row justify="space-between" wrap style={styles.addRow}>
          <LinkButton
            icon="add-circle-outline"
            label={t('invoiceForm.charges.add')}
            // The typed amount becomes the first line, so it has to be readable.
            disabled={isAmountInvalid(values)}
            onPress={() => setSheet({ isOpen: true })}
          />
          {charges.length === 0 && !isCompact ? (
            <Text variant="secondary">{t('invoiceForm.charges.examples')}</Text>
          ) : null}
        </Row>
      ) : null}
    </>
  );

  return (
    <>
      {charges.length === 0 ? (
        <AmountField
          variant="hero"
          label={t('invoiceForm.fields.amount')}
          value={values.amount}
          onChangeText={(amount) => onChange({ amount })}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          // "1," and "2" are on the way to "1,250" and "2000".
          error={isTyping ? undefined : error}
          footer={footer}
          {...fieldProps}
        />
      ) : (
        <FieldFrame label={t('invoiceForm.fields.total')} error={error} footer={footer} {...fieldProps}>
          <Text variant="hero" style={styles.total}>
            {formatCents(sumCharges(charges))}
          </Text>
        </FieldFrame>
      )}
      <ChargeSheet
        visible={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        charge={sheet.charge}
        onSave={saveCharge}
        onRemove={() => onChange(removeCharge(values, sheet.index))}
      />
    </>
  );
}

const INSET = 14;

const styles = StyleSheet.create({
  total: { marginVertical: spacing.xs },
  divider: { marginHorizontal: INSET },
  charge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: INSET,
    paddingVertical: spacing.xs,
  },
  addRow: { padding: INSET },
});
