import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner } from '../../../components/ui';
import { useChangeCard } from '../../../hooks/useFuelCards';
import { applyFieldErrors } from '../../../utils/errors';

/**
 * The body of a sheet that edits a card. `children` is called with the form's `control`.
 *
 * @param {(values: object) => object} props.buildChanges Turns the form's values into the request.
 */
export function ChangeCardForm({ cardId, defaultValues, buildChanges, onSaved, children }) {
  const { t } = useTranslation();
  const changeCard = useChangeCard(cardId);
  const { control, handleSubmit, setError } = useForm({ defaultValues });

  function saveChanges(values) {
    changeCard.mutate(buildChanges(values), {
      onSuccess: onSaved,
      onError: (error) => applyFieldErrors(error, setError),
    });
  }

  return (
    <>
      {children(control)}
      <ErrorBanner error={changeCard.error} title={t('fuelCard.controls.notChanged')} />
      <Button label={t('common.save')} loading={changeCard.isPending} onPress={handleSubmit(saveChanges)} />
    </>
  );
}
