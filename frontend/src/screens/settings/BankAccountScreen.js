import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  CodeField,
  Column,
  ErrorBanner,
  ListCard,
  ListRow,
  Monogram,
  RichText,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useOpenBankForm, useRequestBankCode } from '../../hooks/useCarrier';
import { getErrorMessage } from '../../utils/errors';
import { BankAccountRow } from './BankAccountRow';

const CHANGE_STEPS = ['code', 'form', 'hold'];
const STATUS_TONES = { unverified: 'warning', disabled: 'error' };

function CodeCard({ email, openBankForm, onOpened }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');

  function submitCode(digits) {
    if (!openBankForm.isPending) openBankForm.mutate(digits, { onSuccess: onOpened });
  }

  return (
    <Card title={t('auth.code.title')}>
      <Column gap="lg">
        <Text color="textSecondary">
          <RichText i18nKey="auth.code.sentTo" values={{ email }} />
        </Text>
        <CodeField
          label={t('auth.code.label')}
          value={code}
          onChangeText={setCode}
          onComplete={submitCode}
          error={openBankForm.error && getErrorMessage(openBankForm.error)}
        />
      </Column>
    </Card>
  );
}

function ChangeSteps() {
  const { t } = useTranslation();

  return (
    <ListCard title={t('settings.bank.howToChange')}>
      {CHANGE_STEPS.map((step, index) => (
        <ListRow
          key={step}
          leading={<Monogram text={index + 1} tone="info" round />}
          title={t(`settings.bank.steps.${step}.title`)}
          subtitle={t(`settings.bank.steps.${step}.subtitle`)}
        />
      ))}
    </ListCard>
  );
}

/** Adds the first bank account, or changes it after a mailed code. */
export function BankAccountScreen() {
  const { t } = useTranslation();
  const { user, carrier, refetch } = useAccount();
  const requestCode = useRequestBankCode();
  const openBankForm = useOpenBankForm();
  const { bankAccount } = carrier.company;
  const statusTone = STATUS_TONES[bankAccount?.status];

  function sendCode() {
    openBankForm.reset();
    requestCode.mutate();
  }

  const footer = bankAccount ? (
    <Button
      label={t(requestCode.isSuccess ? 'auth.code.resend' : 'settings.bank.change')}
      variant={requestCode.isSuccess ? 'secondary' : 'primary'}
      loading={requestCode.isPending || openBankForm.isPending}
      onPress={sendCode}
    />
  ) : (
    <Button label={t('settings.bank.add')} loading={openBankForm.isPending} onPress={() => openBankForm.mutate()} />
  );

  return (
    <Screen header={<ScreenHeader title={t('settings.bank.title')} />} footer={footer} onRefresh={refetch}>
      <ErrorBanner error={bankAccount ? requestCode.error : openBankForm.error} />
      {statusTone ? <Banner tone={statusTone}>{t(`settings.bank.notices.${bankAccount.status}`)}</Banner> : null}
      <ListCard title={t('settings.bank.payoutsGoTo')}>
        <BankAccountRow bankAccount={bankAccount} />
      </ListCard>
      {requestCode.isSuccess ? (
        <CodeCard email={user.email} openBankForm={openBankForm} onOpened={requestCode.reset} />
      ) : null}
      {bankAccount && !requestCode.isSuccess ? <ChangeSteps /> : null}
      <Banner icon="lock-closed-outline">{t('settings.bank.privacy')}</Banner>
    </Screen>
  );
}
