import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/account';
import { ListRow } from '../../components/ui';
import { BANK_ACCOUNT_STATUS_BADGES } from '../../constants/accountStatus';

export function BankAccountRow({ bankAccount, onPress }) {
  const { t } = useTranslation();

  if (!bankAccount) {
    return (
      <ListRow
        icon="wallet-outline"
        tone="warning"
        title={t('settings.bank.missing')}
        subtitle={t('settings.bank.missingHint')}
        onPress={onPress}
      />
    );
  }

  return (
    <ListRow
      icon="wallet-outline"
      title={t(`settings.bank.types.${bankAccount.accountType}`, { last4: bankAccount.last4 })}
      subtitle={bankAccount.holderName}
      trailing={<StatusBadge badge={BANK_ACCOUNT_STATUS_BADGES[bankAccount.status]} />}
      onPress={onPress}
    />
  );
}
