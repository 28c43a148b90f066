import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Sheet } from '../../../components/ui';

const FORMAT_ICONS = { csv: 'grid-outline', pdf: 'document-text-outline' };

/** Asks for a format and passes it to the mutation `share`. Other props go to the `Button`. */
export function ShareButton({ share, subtitle, ...props }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  function shareAs(format) {
    setIsChoosing(false);
    share.mutate(format);
  }

  return (
    <>
      <Button
        label={t('common.share')}
        icon="share-outline"
        variant="tonal"
        size="pill"
        loading={share.isPending}
        onPress={() => setIsChoosing(true)}
        {...props}
      />
      <Sheet visible={isChoosing} onClose={() => setIsChoosing(false)} title={t('common.share')} subtitle={subtitle}>
        <ListCard>
          {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
            <ListRow
              key={format}
              icon={icon}
              title={t(`reports.share.${format}`)}
              subtitle={t(`reports.share.${format}Hint`)}
              onPress={() => shareAs(format)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
