import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Screen, ScreenHeader } from '../../components/ui';
import { CompanyFields } from './CompanyFields';
import { useCompanyForm } from './useCompanyForm';

export function CompanyCorrectionScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submitForm, isSaving, error } = useCompanyForm({ onSaved: () => navigation.goBack() });

  return (
    <Screen
      header={<ScreenHeader title={t('onboarding.correction.title')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('common.save')} loading={isSaving} onPress={submitForm} />
        </>
      }
      offlineMessage={t('onboarding.offline')}
    >
      <CompanyFields form={form} />
    </Screen>
  );
}
