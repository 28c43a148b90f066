import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';

const COLLAPSED_COUNT = 6;

/** Returns the first few `items`, and a button that shows the rest or null if all are shown. */
export function useCollapsedList(items) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || items.length <= COLLAPSED_COUNT) return [items, null];

  const label = t('reports.showAllBrokers', { total: items.length });
  return [
    items.slice(0, COLLAPSED_COUNT),
    <Button key="expand" label={label} variant="text" size="small" onPress={() => setIsExpanded(true)} />,
  ];
}
