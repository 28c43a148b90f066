import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useAccount } from '../../../hooks/useAccount';

function chooseNotice({ card, account, carrierStatus, isOwner }) {
  if (card.status === 'closed') return { name: card.isLost ? 'lost' : 'closed', tone: 'neutral' };
  if (carrierStatus === 'suspended') return { name: 'suspended', tone: 'error', offersSupport: true };
  if (carrierStatus === 'pending') return { name: 'pending', tone: 'warning' };
  if (card.status === 'locked' && !isOwner) return { name: 'lockedByOwner', tone: 'warning' };
  if (card.status === 'active' && account?.creditLimitCents === 0) {
    return { name: 'noCredit', tone: 'warning', offersSupport: true };
  }
  return null;
}

/** Says why the card will not work at the pump, unless the lock control already does. */
export function CardNotice({ card, account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { carrier, isOwner } = useAccount();
  const notice = chooseNotice({ card, account, carrierStatus: carrier.status, isOwner });
  if (!notice) return null;

  const supportAction = { label: t('fuelCard.messageSupport'), onPress: () => navigation.navigate(ROUTES.Support) };
  return (
    <Banner tone={notice.tone} action={notice.offersSupport && supportAction}>
      {t(`fuelCard.notice.${notice.name}`)}
    </Banner>
  );
}
