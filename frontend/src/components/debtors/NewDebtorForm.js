import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateDebtor } from '../../hooks/useDebtors';
import { parseDebtorSearch } from '../../utils/debtors';
import { applyFieldErrors } from '../../utils/errors';
import { createParserRule, requiredRule } from '../../utils/formRules';
import { parseDotNumber, parseEmail, parseMcNumber } from '../../utils/typedValues';
import { Banner, Button, ErrorBanner, FormTextField, Row, Text } from '../ui';

const OPTIONAL = { optional: true };
const RULES = {
  name: requiredRule,
  mcNumber: createParserRule(parseMcNumber, 'mc_number_invalid', OPTIONAL),
  dotNumber: createParserRule(parseDotNumber, 'dot_number_invalid', OPTIONAL),
  billingEmail: createParserRule(parseEmail, 'email_invalid', OPTIONAL),
};

/** Creates a debtor, starting from what the user searched for. `onDone` also receives one that already exists. */
export function NewDebtorForm({ searchText, submitLabel, onDone }) {
  const { t } = useTranslation();
  const creation = useCreateDebtor();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { name: '', mcNumber: '', dotNumber: '', billingEmail: '', ...parseDebtorSearch(searchText) },
  });
  const getFieldProps = (name) => ({
    control,
    name,
    rules: RULES[name],
    label: t(`debtors.add.${name}`),
    autoCorrect: false,
  });
  const existingDebtor = creation.error?.details?.debtor;
  const hasFieldErrors = Boolean(creation.error?.details?.fields);

  const submitForm = handleSubmit((values) =>
    creation.mutate(values, {
      onSuccess: (debtor) => onDone(debtor),
      onError: (error) => applyFieldErrors(error, setError),
    }),
  );

  return (
    <>
      <FormTextField {...getFieldProps('name')} autoCapitalize="words" maxLength={120} />
      <Row align="flex-start">
        <FormTextField {...getFieldProps('mcNumber')} variant="mono" inputMode="numeric" fill />
        <FormTextField {...getFieldProps('dotNumber')} variant="mono" inputMode="numeric" fill />
      </Row>
      <FormTextField {...getFieldProps('billingEmail')} inputMode="email" autoCapitalize="none" />
      <Text variant="secondary">{t('debtors.add.explanation')}</Text>
      {existingDebtor ? (
        <Banner tone="warning" action={{ label: t('debtors.add.useExisting'), onPress: () => onDone(existingDebtor) }}>
          {t('debtors.add.exists', { name: existingDebtor.name })}
        </Banner>
      ) : null}
      <ErrorBanner error={existingDebtor || hasFieldErrors ? null : creation.error} />
      <Button label={submitLabel} loading={creation.isPending} onPress={submitForm} />
    </>
  );
}
