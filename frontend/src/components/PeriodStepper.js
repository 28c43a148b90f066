import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text } from './ui';

/** Names a period, between buttons that step `offset`. An `offset` of 0 is the current period. */
export function PeriodStepper({ label, caption, offset, minOffset, onChange }) {
  const { t } = useTranslation();

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        label={t('common.earlier')}
        variant="plain"
        disabled={offset <= minOffset}
        onPress={() => onChange(offset - 1)}
      />
      <Column fill aria-live="polite">
        <Text variant="bodyStrong" align="center">
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('common.later')}
        variant="plain"
        disabled={offset >= 0}
        onPress={() => onChange(offset + 1)}
      />
    </Row>
  );
}
