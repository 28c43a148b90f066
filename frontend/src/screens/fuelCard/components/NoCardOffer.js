import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useAccount } from '../../../hooks/useAccount';
import { openTab } from '../../../navigation/tabs';
import { CardFace } from './CardFace';

const BENEFITS = [
  { name: 'price', icon: 'pricetag-outline', tone: 'success' },
  { name: 'control', icon: 'lock-closed-outline' },
  { name: 'records', icon: 'map-outline' },
];

export function NoCardOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();

  if (!isOwner) {
    const action = {
      label: t('fuelCard.charges.findDiesel'),
      variant: 'secondary',
      onPress: () => openTab(navigation, ROUTES.Fuel),
    };
    return (
      <EmptyState
        icon="card-outline"
        title={t('fuelCard.offer.title')}
        message={t('fuelCard.offer.driver')}
        action={action}
      />
    );
  }
  return (
    <>
      <CardFace />
      <ListCard title={t('fuelCard.offer.title')}>
        {BENEFITS.map(({ name, ...tile }) => (
          <ListRow
            key={name}
            {...tile}
            title={t(`fuelCard.offer.${name}`)}
            subtitle={t(`fuelCard.offer.${name}Hint`)}
          />
        ))}
      </ListCard>
    </>
  );
}
