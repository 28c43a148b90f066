import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { CREDIT_GRADES, GRADE_TONES } from '../../constants/creditGrades';
import { radius, TONES, useTheme } from '../../theme';

function GradeStep({ grade, isSelected }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { text, container } = TONES[GRADE_TONES[grade]];

  return (
    <Column gap="xs" style={isSelected ? styles.selectedStep : styles.step}>
      <View
        style={[
          styles.tile,
          isSelected && styles.selectedTile,
          { backgroundColor: colors[isSelected ? text : container] },
        ]}
      >
        <Text
          variant={isSelected ? 'hero' : 'amount'}
          color={isSelected ? 'onPrimary' : text}
          maxFontSizeMultiplier={1}
        >
          {grade}
        </Text>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? text : undefined}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`debtors.gradeNames.${grade}`)}
      </Text>
    </Column>
  );
}

/** The four grades in a row, with the debtor's raised. */
export function GradeScale({ grade }) {
  const { t } = useTranslation();
  const label = `${t('debtors.grade', { grade })}, ${t(`debtors.gradeNames.${grade}`)}`;

  return (
    <Row gap="sm" align="flex-end" accessible role="img" aria-label={label}>
      {CREDIT_GRADES.map((step) => (
        <GradeStep key={step} grade={step} isSelected={step === grade} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  selectedStep: { flex: 1.3 },
  tile: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  selectedTile: { height: 68, borderRadius: radius.card },
});
