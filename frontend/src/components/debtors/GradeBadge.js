import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GRADE_TONES } from '../../constants/creditGrades';
import { Monogram } from '../ui';

/** A credit grade as a tinted tile, with "?" for `unknown`. */
export function GradeBadge({ grade, size }) {
  const { t } = useTranslation();
  const isKnown = grade !== 'unknown';

  return (
    <View accessible role="img" aria-label={isKnown ? t('debtors.grade', { grade }) : t('debtors.noGrade')}>
      <Monogram text={isKnown ? grade : '?'} tone={GRADE_TONES[grade]} size={size} />
    </View>
  );
}
