import { useTranslation } from 'react-i18next';

import { RadioRow, Text } from '../../components/ui';
import { getLoadTitle, getMissingType } from '../../utils/loadChoices';

/** A load to choose, with the paper that it still needs or else its broker. */
export function LoadRow({ load, ...props }) {
  const { t } = useTranslation();
  const title = getLoadTitle(load, t);
  const missingType = getMissingType(load);
  const debtorName = load.debtorName === title ? null : load.debtorName;
  const detail = missingType ? t(`documents.load.needs.${missingType}`) : debtorName;

  const subtitleWithRef = (
    <>
      <Text variant="mono">{load.loadRef}</Text>
      {detail ? ` · ${detail}` : null}
    </>
  );

  return (
    <RadioRow
      title={title ?? t('documents.load.title', { loadRef: load.loadRef })}
      subtitle={title ? subtitleWithRef : detail}
      {...props}
    />
  );
}
