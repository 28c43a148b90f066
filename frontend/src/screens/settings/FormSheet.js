import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, FormTextField, Sheet, showToast } from '../../components/ui';
import { applyFieldErrors } from '../../utils/errors';

const EMPTY_VALUES = {};

/**
 * A sheet of text fields whose values go to `mutation`. What was typed stays when it is closed.
 *
 * @param {object[]} props.fields Props of each `FormTextField`.
 * @param {object} [props.values] The saved values.
 */
export function FormSheet({ fields, values = EMPTY_VALUES, mutation, submitLabel, successMessage, ...sheetProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, reset } = useForm({ values });

  const submit = handleSubmit((typedValues) =>
    mutation.mutate(typedValues, {
      onSuccess() {
        sheetProps.onClose();
        reset();
        showToast(successMessage ?? t('settings.saved'));
      },
      onError: (error) => applyFieldErrors(error, setError),
    }),
  );

  return (
    <Sheet {...sheetProps}>
      {fields.map((field) => (
        <FormTextField key={field.name} control={control} {...field} />
      ))}
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel ?? t('common.save')} loading={mutation.isPending} onPress={submit} />
    </Sheet>
  );
}
