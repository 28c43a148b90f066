import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Chip, ChipRow, FormAmountField, FormTextField, Sheet } from '../../components/ui';
import { CHARGE_KINDS, MAX_CHARGE_DESCRIPTION_LENGTH } from '../../constants/drafts';
import { amountRule } from '../../utils/formRules';
import { formatCents } from '../../utils/money';
import { parseAmount } from '../../utils/typedValues';

const KINDS_WITH_NOTES = ['lumper', 'broker_advance'];

function ChargeForm({ charge, onSave, onRemove }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      kind: charge?.kind ?? CHARGE_KINDS[0],
      amount: charge ? formatCents(charge.amountCents) : '',
      description: charge?.description ?? '',
    },
  });
  const selectedKind = useWatch({ control, name: 'kind' });

  const submitForm = handleSubmit(({ kind, amount, description }) =>
    onSave({ kind, amountCents: parseAmount(amount), description: description.trim() || null }),
  );

  return (
    <>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipRow wrap label={t('invoiceForm.charges.kind')}>
            {CHARGE_KINDS.map((kind) => (
              <Chip
                key={kind}
                label={t(`invoiceForm.chargeKinds.${kind}`)}
                selected={kind === field.value}
                onPress={() => field.onChange(kind)}
              />
            ))}
          </ChipRow>
        )}
      />
      <FormAmountField control={control} name="amount" rules={amountRule} label={t('invoiceForm.charges.amount')} />
      <FormTextField
        control={control}
        name="description"
        label={t('invoiceForm.charges.description')}
        maxLength={MAX_CHARGE_DESCRIPTION_LENGTH}
      />
      {KINDS_WITH_NOTES.includes(selectedKind) ? (
        <Banner>{t(`invoiceForm.charges.notes.${selectedKind}`)}</Banner>
      ) : null}
      <Button label={t(charge ? 'common.save' : 'invoiceForm.charges.confirm')} onPress={submitForm} />
      {charge ? <Button label={t('common.remove')} variant="text" tone="error" onPress={onRemove} /> : null}
    </>
  );
}

/** Adds a charge line, or edits `charge`. */
export function ChargeSheet({ visible, onClose, charge, onSave, onRemove }) {
  const { t } = useTranslation();
  // The sheet stays on screen while it closes, and a second press then must not add the line twice.
  const closeAfter = (action) => (value) => {
    if (!visible) return;
    action(value);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(charge ? 'invoiceForm.charges.edit' : 'invoiceForm.charges.add')}
    >
      <ChargeForm charge={charge} onSave={closeAfter(onSave)} onRemove={closeAfter(onRemove)} />
    </Sheet>
  );
}
