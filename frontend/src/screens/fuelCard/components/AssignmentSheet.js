import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/ui';
import { AssignmentFields } from './AssignmentFields';
import { ChangeCardForm } from './ChangeCardForm';

export function AssignmentSheet({ card, assignees, visible, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('fuelCard.assignment.sheetTitle')}
      subtitle={t('fuelCard.assignment.sheetSubtitle')}
    >
      <ChangeCardForm
        cardId={card.id}
        defaultValues={{ userId: card.assignedUserId, truckUnit: card.truckUnit ?? '' }}
        buildChanges={(assignment) => ({ assignment })}
        onSaved={onClose}
      >
        {(control) => <AssignmentFields control={control} assignees={assignees} />}
      </ChangeCardForm>
    </Sheet>
  );
}
