import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '../../components/ui';
import { CompanyFields } from './CompanyFields';
import { useCompanyForm } from './useCompanyForm';

export function CompanyCorrectionScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, submit, isSaving } = useCompanyForm({ onSaved: () => navigation.goBack() });

  return (
    <Screen
      header={<ScreenHeader title={t('onboarding.correction.title')} />}
      footer={<Button label={t('common.save')} loading={isSaving} onPress={submit} />}
      offlineMessage={t('onboarding.offline')}
    >
      <CompanyFields form={form} />
    </Screen>
  );
}
