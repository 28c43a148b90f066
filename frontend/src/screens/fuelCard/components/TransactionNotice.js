import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { TRANSACTION_STYLES } from '../../../constants/fuelCards';
import { ROUTES } from '../../../constants/routes';
import { useAccount } from '../../../hooks/useAccount';

const REASONS_FIXED_IN_CONTROLS = ['card_locked', 'product_not_allowed', 'daily_limit'];

/** Explains a transaction that is not a plain purchase, and offers the way to fix a decline. */
export function TransactionNotice({ transaction: { status, declineReason, declinedProduct, cardId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();

  if (status === 'settled') return null;
  if (!declineReason) return <Banner {...TRANSACTION_STYLES[status]}>{t(`fuelCard.detail.notice.${status}`)}</Banner>;

  const action = REASONS_FIXED_IN_CONTROLS.includes(declineReason)
    ? {
        label: t('fuelCard.detail.openControls'),
        onPress: () => navigation.navigate(ROUTES.FuelCardControls, { cardId }),
      }
    : { label: t('fuelCard.messageSupport'), onPress: () => navigation.navigate(ROUTES.Support) };
  return (
    <Banner
      tone="error"
      title={t(`fuelCard.decline.${declineReason}.long`, { product: t(`fuelCard.productNoun.${declinedProduct}`) })}
      action={isOwner && action}
    >
      {t(isOwner ? 'fuelCard.detail.notBilled' : 'fuelCard.detail.askOwner')}
    </Banner>
  );
}
