import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui';

export function SaveLoadButton({ load, variant, onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={load.saved ? 'bookmark' : 'bookmark-outline'}
      variant={variant}
      color="primary"
      label={t(load.saved ? 'loads.unsave' : 'loads.save', { replace: load })}
      onPress={onPress}
    />
  );
}
