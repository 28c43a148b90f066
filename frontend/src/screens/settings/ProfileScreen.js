import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  confirmAction,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useSignOutEverywhere, useUpdateProfile } from '../../hooks/useProfile';
import { useUnsentDocumentCount } from '../../hooks/useUploadQueue';
import { spacing } from '../../theme';
import { requiredRule } from '../../utils/formRules';
import { joinParts } from '../../utils/text';
import { Avatar } from './Avatar';
import { FormSheet } from './FormSheet';

function IdentityCard({ onEditName }) {
  const { t } = useTranslation();
  const { user, carrier } = useAccount();

  return (
    <Card style={styles.identity}>
      <Avatar name={user.name ?? user.email} />
      <Column gap="xs">
        {user.name ? (
          <Text variant="title" align="center">
            {user.name}
          </Text>
        ) : null}
        <Text selectable align="center">
          {user.email}
        </Text>
        <Text variant="secondary" align="center">
          {joinParts(t(`settings.roles.${user.role}`), carrier.legalName)}
        </Text>
      </Column>
      <Button
        label={t('settings.profile.editName')}
        icon="create-outline"
        variant="tonal"
        size="pill"
        onPress={onEditName}
      />
    </Card>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, isOwner, refetch } = useAccount();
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
      <IdentityCard onEditName={() => setIsEditing(true)} />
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

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.xl },
});
