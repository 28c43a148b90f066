import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { BankAccountRow } from '../settings/BankAccountRow';

export function PayoutAccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bankAccount } = useAccount().carrier.company;

  return (
    <ListCard title={t('settings.bank.payoutsGoTo')}>
      <BankAccountRow bankAccount={bankAccount} onPress={() => navigation.navigate(ROUTES.BankAccount)} />
    </ListCard>
  );
}
