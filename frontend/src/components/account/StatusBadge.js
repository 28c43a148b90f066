import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

/** `badge` is an entry of a table in `constants/accountStatus`. */
export function StatusBadge({ badge: { labelKey, ...props } }) {
  const { t } = useTranslation();
  return <Badge label={t(labelKey)} {...props} />;
}
