import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TruckSheet } from '../../../components/TruckSheet';
import { LinkButton } from '../../../components/ui';

export function ChangeCostsButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <LinkButton label={t('common.change')} aria-label={t('loads.changeCosts')} onPress={() => setIsOpen(true)} />
      <TruckSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
