import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  ErrorBanner,
  KeyValueTable,
  LinkButton,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useSignOutEverywhere, useUpdateProfile } from '../../hooks/useProfile';
import { useUnsentDocumentCount } from '../../hooks/useUploadQueue';
import { requiredRule } from '../../utils/formRules';
import { FormSheet } from './FormSheet';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, carrier, isOwner, refetch } = useAccount();
  const updateProfile = useUpdateProfile();
  const signOutEverywhere = useSignOutEverywhere();
  const unsentCount = useUnsentDocumentCount();
  const [isEditing, setIsEditing] = useState(false);

  async function confirmSignOutEverywhere() {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.everywhereTitle'),
      message:
        unsentCount > 0
          ? t('settings.signOut.unsent', { count: unsentCount })
          : t('settings.signOut.everywhereMessage'),
      confirmLabel: t('settings.signOut.everywhere'),
      destructive: true,
    });
    if (isConfirmed) signOutEverywhere.mutate();
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.profile.title')} />} onRefresh={refetch}>
      <KeyValueTable
        title={t('settings.profile.you')}
        trailing={<LinkButton label={t('settings.profile.editName')} onPress={() => setIsEditing(true)} />}
        divided
        rows={[
          { label: t('settings.profile.name'), value: user.name ?? t('settings.none') },
          { label: t('auth.email'), value: user.email },
          { label: t('settings.profile.role'), value: t(`settings.roles.${user.role}`) },
          { label: t('onboarding.steps.company'), value: carrier.legalName },
        ]}
      />
      {isOwner ? (
        <ListCard>
          <ListRow
            icon="business-outline"
            title={t('settings.company.title')}
            subtitle={t('settings.profile.companyHint')}
            onPress={() => navigation.navigate(ROUTES.Company)}
          />
        </ListCard>
      ) : null}
      <ErrorBanner error={signOutEverywhere.error} />
      <ListCard title={t('settings.profile.account')}>
        <ListRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('settings.signOut.everywhere')}
          subtitle={t('settings.signOut.everywhereHint')}
          onPress={confirmSignOutEverywhere}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t(isOwner ? 'settings.closeAccount.title' : 'settings.deleteAccount.title')}
          titleColor="error"
          onPress={() => navigation.navigate(ROUTES.CloseAccount)}
        />
      </ListCard>
      <FormSheet
        title={t('settings.profile.editName')}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        mutation={updateProfile}
        values={{ name: user.name }}
        fields={[
          {
            name: 'name',
            rules: requiredRule,
            label: t('onboarding.fields.ownerName'),
            autoComplete: 'name',
            autoCapitalize: 'words',
          },
        ]}
      />
    </Screen>
  );
}
