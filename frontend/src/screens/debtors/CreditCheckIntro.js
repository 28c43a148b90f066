import { useTranslation } from 'react-i18next';

import { GradeBadge } from '../../components/debtors';
import { Column, EmptyState, ListCard, ListRow } from '../../components/ui';
import { CREDIT_GRADES } from '../../constants/creditGrades';

/** What a carrier with no past checks sees. */
export function CreditCheckIntro() {
  const { t } = useTranslation();

  return (
    <Column gap="md">
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('debtors.check.emptyTitle')}
        message={t('debtors.check.emptyMessage')}
      />
      <ListCard title={t('debtors.check.legend')}>
        {CREDIT_GRADES.map((grade) => (
          <ListRow
            key={grade}
            leading={<GradeBadge grade={grade} />}
            title={t(`debtors.gradeNames.${grade}`)}
            subtitle={t(`debtors.gradeMeanings.${grade}`)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
