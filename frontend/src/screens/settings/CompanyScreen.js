import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyTable } from '../../components/account';
import {
  Button,
  Card,
  Column,
  KeyValueTable,
  LinkButton,
  ListCard,
  Screen,
  ScreenHeader,
  Stat,
  StatRow,
  Text,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useSaveContactDetails } from '../../hooks/useCarrier';
import { formatRate } from '../../utils/money';
import { BankAccountRow } from './BankAccountRow';
import { FormSheet } from './FormSheet';

function ContactCard({ company: { addressLine, phone } }) {
  const { t } = useTranslation();
  const saveContactDetails = useSaveContactDetails();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <KeyValueTable
        title={t('settings.contact.title')}
        trailing={<LinkButton label={t('common.edit')} onPress={() => setIsEditing(true)} />}
        divided
        rows={[
          { label: t('settings.contact.address'), value: addressLine ?? t('settings.none') },
          { label: t('settings.contact.phone'), value: phone ?? t('settings.none') },
        ]}
      />
      <FormSheet
        title={t('settings.contact.title')}
        subtitle={t('settings.contact.hint')}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        mutation={saveContactDetails}
        values={{ addressLine, phone }}
        fields={[
          { name: 'addressLine', label: t('settings.contact.address'), autoComplete: 'street-address' },
          { name: 'phone', label: t('settings.contact.phone'), autoComplete: 'tel', inputMode: 'tel' },
        ]}
      />
    </>
  );
}

export function CompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const { carrier, refetch } = useAccount();
  const { company } = carrier;
  const isPending = carrier.status === 'pending';

  return (
    <Screen header={<ScreenHeader title={t('settings.company.title')} />} onRefresh={refetch}>
      <Card title={t('settings.terms.title')}>
        <Column gap="md">
          <StatRow>
            <Stat label={t('settings.terms.advance')} value={formatRate(company.advanceRateBps)} />
            <Stat label={t('settings.terms.fee')} value={formatRate(company.feeRateBps)} />
          </StatRow>
          <Text variant="secondary">{t('settings.terms.explanation')}</Text>
        </Column>
      </Card>
      <ListCard title={t('settings.bank.payoutsGoTo')}>
        <BankAccountRow bankAccount={company.bankAccount} onPress={() => navigation.navigate(ROUTES.BankAccount)} />
      </ListCard>
      <CompanyTable title={t('onboarding.steps.company')} carrier={carrier} />
      <ContactCard company={company} />
      <Button
        label={t(isPending ? 'onboarding.correction.link' : 'settings.company.askSupport')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate(isPending ? ROUTES.CompanyCorrection : ROUTES.Support)}
      />
    </Screen>
  );
}
