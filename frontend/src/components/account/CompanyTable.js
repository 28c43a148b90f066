import { useTranslation } from 'react-i18next';

import { CARRIER_STATUS_BADGES } from '../../constants/accountStatus';
import { KeyValueTable } from '../ui';
import { StatusBadge } from './StatusBadge';

/** The owner's company details, with the EIN and the bank account masked. */
export function CompanyTable({ title, carrier, showBankAccount = false }) {
  const { t } = useTranslation();
  const { mcNumber, dotNumber, einLast4, bankAccount } = carrier.company;

  return (
    <KeyValueTable
      title={title}
      trailing={<StatusBadge badge={CARRIER_STATUS_BADGES[carrier.status]} />}
      divided
      rows={[
        { label: t('onboarding.fields.legalName'), value: carrier.legalName },
        { label: t('onboarding.fields.mcNumber'), value: mcNumber ?? t('settings.none'), mono: Boolean(mcNumber) },
        { label: t('onboarding.fields.dotNumber'), value: dotNumber, mono: true },
        { label: t('onboarding.fields.ein'), value: `••-•••${einLast4}`, mono: true },
        showBankAccount &&
          bankAccount && { label: t('settings.bank.title'), value: `••••${bankAccount.last4}`, mono: true },
      ]}
    />
  );
}
