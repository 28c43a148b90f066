import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveTruck, useTruck } from '../hooks/useTruck';
import { applyFieldErrors } from '../utils/errors';
import { formatTruckValues, parseTruckValues, TRUCK_RULES } from '../utils/truckForm';
import { Button, ErrorBanner, FormAmountField, FormTextField, QueryFallback, Row, Sheet } from './ui';

/** Edits the figures that the fuel plan and a load's profit use. What was typed stays while it is closed. */
export function TruckSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const truckQuery = useTruck();
  const saveTruck = useSaveTruck();
  const { control, handleSubmit, setError } = useForm({
    values: truckQuery.data && formatTruckValues(truckQuery.data),
  });
  const getFieldProps = (name) => ({ control, name, rules: TRUCK_RULES[name], label: t(`fuel.truck.${name}`) });

  const save = handleSubmit((values) =>
    saveTruck.mutate(parseTruckValues(values), {
      onSuccess: () => onClose(),
      onError: (error) => applyFieldErrors(error, setError),
    }),
  );

  const form = (
    <>
      <Row align="flex-start">
        <FormTextField {...getFieldProps('tankGallons')} inputMode="numeric" maxLength={4} fill />
        <FormTextField {...getFieldProps('milesPerGallon')} inputMode="decimal" maxLength={5} fill />
      </Row>
      <FormTextField
        {...getFieldProps('reserveGallons')}
        hint={t('fuel.truck.reserveHint')}
        inputMode="numeric"
        maxLength={4}
      />
      <FormAmountField
        {...getFieldProps('otherCostPerMileCents')}
        variant="body"
        hint={t('fuel.truck.otherCostHint')}
      />
      <ErrorBanner error={saveTruck.error?.details?.fields ? null : saveTruck.error} />
      <Button label={t('common.save')} loading={saveTruck.isPending} onPress={save} />
    </>
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={t('fuel.truck.title')} subtitle={t('fuel.truck.subtitle')}>
      {truckQuery.data ? form : <QueryFallback query={truckQuery} />}
    </Sheet>
  );
}
