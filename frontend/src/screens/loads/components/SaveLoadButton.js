import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui';

/** `variant` is the button's look while the load is not saved. */
export function SaveLoadButton({ load, variant, onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={load.saved ? 'bookmark' : 'bookmark-outline'}
      variant={load.saved ? 'filled' : variant}
      label={t(load.saved ? 'loads.unsave' : 'loads.save', { replace: load })}
      onPress={onPress}
    />
  );
}
