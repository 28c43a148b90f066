import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardSegment, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { getLoadTitle } from '../../utils/loadChoices';

/** The top of a load's card in the Documents list. */
export function GroupHeading({ group }) {
  const { t } = useTranslation();
  const title = getLoadTitle(group, t);
  const fallbackTitle = group.loadRef
    ? t('documents.load.title', { loadRef: group.loadRef })
    : t('documents.load.none');

  return (
    <CardSegment isFirst>
      <Row justify="space-between" wrap style={styles.heading}>
        <Text variant="secondaryStrong" role="heading" style={styles.headingText}>
          {title ?? fallbackTitle}
        </Text>
        {title ? (
          <Text variant="mono" style={styles.headingText}>
            {group.loadRef}
          </Text>
        ) : null}
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  headingText: { flexShrink: 1 },
});
