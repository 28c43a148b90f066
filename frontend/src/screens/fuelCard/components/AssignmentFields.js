import { useTranslation } from 'react-i18next';

import { FormSelectField, FormTextField } from '../../../components/ui';
import { MAX_TRUCK_UNIT_LENGTH } from '../../../constants/fuelCards';

const truckUnitRule = { validate: (text, { userId }) => Boolean(userId || text.trim()) || 'assignment_required' };

/** The form fields `userId` and `truckUnit`, of which a card needs at least one. */
export function AssignmentFields({ control, assignees }) {
  const { t } = useTranslation();
  const options = [
    ...assignees.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('fuelCard.assignment.truckOnly'), description: t('fuelCard.assignment.truckOnlyHint') },
  ];

  return (
    <>
      <FormSelectField control={control} name="userId" label={t('fuelCard.assignment.driver')} options={options} />
      <FormTextField
        control={control}
        name="truckUnit"
        rules={truckUnitRule}
        label={t('fuelCard.assignment.truck')}
        hint={t('fuelCard.assignment.truckHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TRUCK_UNIT_LENGTH}
      />
    </>
  );
}
