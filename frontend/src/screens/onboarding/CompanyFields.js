import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow, FormTextField, ListCard } from '../../components/ui';
import { dotNumberRule, einRule, mcNumberRule, requiredRule } from '../../utils/formRules';

const NUMBER_FIELD_PROPS = { variant: 'mono', inputMode: 'numeric', autoComplete: 'off', autoCorrect: false };

/** The fields of `useCompanyForm`. */
export function CompanyFields({ form: { control, setFocus } }) {
  const { t } = useTranslation();
  const { field: hasNoMcNumber } = useController({ control, name: 'hasNoMcNumber' });

  return (
    <>
      <FormTextField
        control={control}
        name="ownerName"
        rules={requiredRule}
        label={t('onboarding.fields.ownerName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('legalName')}
      />
      <FormTextField
        control={control}
        name="legalName"
        rules={requiredRule}
        label={t('onboarding.fields.legalName')}
        hint={t('onboarding.hints.legalName')}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('dotNumber')}
      />
      <FormTextField
        control={control}
        name="dotNumber"
        rules={dotNumberRule}
        label={t('onboarding.fields.dotNumber')}
        {...NUMBER_FIELD_PROPS}
      />
      {hasNoMcNumber.value ? null : (
        <FormTextField
          control={control}
          name="mcNumber"
          rules={mcNumberRule}
          label={t('onboarding.fields.mcNumber')}
          {...NUMBER_FIELD_PROPS}
        />
      )}
      <ListCard>
        <CheckboxRow
          title={t('onboarding.noMcNumber')}
          subtitle={t('onboarding.hints.noMcNumber')}
          checked={hasNoMcNumber.value}
          onCheckedChange={hasNoMcNumber.onChange}
        />
      </ListCard>
      <FormTextField
        control={control}
        name="ein"
        rules={einRule}
        label={t('onboarding.fields.ein')}
        hint={t('onboarding.hints.ein')}
        {...NUMBER_FIELD_PROPS}
      />
    </>
  );
}
