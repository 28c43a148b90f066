import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBlockerMessage } from '../../components/BlockerList';
import { DebtorField } from '../../components/debtors';
import { DateField, Row, TextField, useIsCompact } from '../../components/ui';
import { MAX_LOAD_REF_LENGTH } from '../../constants/documents';
import { BLOCKERS, MAX_INVOICE_AGE_DAYS, MAX_NUMBER_LENGTH } from '../../constants/drafts';
import { useDates } from '../../hooks/useDates';
import { spacing } from '../../theme';
import { addDays } from '../../utils/dates';
import { getAmountCents } from '../../utils/draftValues';
import { formatCents } from '../../utils/money';
import { AmountSection } from './AmountSection';

/** An empty field is not an error until the user tries to go on, and the broker field says itself when one is not approved. */
const DEFERRED_CODES = [
  'debtor_required',
  'debtor_not_approved',
  'amount_required',
  'number_required',
  'load_ref_required',
];

const REFERENCE_INPUT_PROPS = {
  variant: 'mono',
  autoCapitalize: 'characters',
  autoCorrect: false,
  enterKeyHint: 'done',
};

export function DraftFields({ values, debtor, suggestions, blockers, showsErrors, onChange }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { today } = useDates();

  function getFieldProps(field) {
    const blocker = blockers.find(
      ({ code }) => BLOCKERS[code]?.field === field && (showsErrors || !DEFERRED_CODES.includes(code)),
    );
    return {
      error: blocker && getBlockerMessage(blocker),
      tag: values.origins[field] === 'rateConfirmation' ? t('invoiceForm.fromRateCon') : undefined,
    };
  }

  // A suggested debtor is only an id and a name until it is fetched.
  const isDebtorLoading = Boolean(debtor) && !debtor.creditGrade;
  const amountCents = getAmountCents(values);
  const differsFromRateConfirmation =
    suggestions?.amountCents && amountCents && amountCents !== suggestions.amountCents;
  const numberProps = getFieldProps('number');
  const loadRefProps = getFieldProps('loadRef');
  // A message needs the full width.
  const areReferencesStacked = isCompact || numberProps.error || loadRefProps.error;

  return (
    <>
      <DebtorField
        value={isDebtorLoading ? null : debtor}
        {...(isDebtorLoading && { placeholder: debtor.name ?? t('common.loading') })}
        suggestedName={suggestions?.debtorName}
        onChange={(newDebtor) => onChange({ debtor: newDebtor })}
        {...getFieldProps('debtor')}
      />
      <AmountSection
        values={values}
        onChange={onChange}
        hint={
          differsFromRateConfirmation &&
          t('invoiceForm.rateConAmount', { amount: formatCents(suggestions.amountCents) })
        }
        {...getFieldProps('amount')}
      />
      <Row align="flex-start" wrap style={styles.references}>
        <TextField
          label={t('invoiceForm.fields.number')}
          value={values.number}
          onChangeText={(number) => onChange({ number })}
          maxLength={MAX_NUMBER_LENGTH}
          style={areReferencesStacked ? styles.fullField : styles.numberField}
          {...REFERENCE_INPUT_PROPS}
          {...numberProps}
        />
        <TextField
          label={t('invoiceForm.fields.loadRef')}
          value={values.loadRef}
          onChangeText={(loadRef) => onChange({ loadRef })}
          maxLength={MAX_LOAD_REF_LENGTH}
          style={areReferencesStacked ? styles.fullField : styles.loadRefField}
          {...REFERENCE_INPUT_PROPS}
          {...loadRefProps}
        />
      </Row>
      <DateField
        label={t('invoiceForm.fields.invoiceDate')}
        value={values.invoiceDate}
        onChange={(invoiceDate) => onChange({ invoiceDate })}
        minDate={addDays(today, -MAX_INVOICE_AGE_DAYS)}
        maxDate={today}
        {...getFieldProps('invoiceDate')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  references: { rowGap: spacing.md },
  numberField: { flexGrow: 1, flexBasis: 126 },
  // Fits its label and the "Suggested" tag on one line.
  loadRefField: { flexGrow: 1, flexBasis: 186 },
  fullField: { flexBasis: '100%' },
});
