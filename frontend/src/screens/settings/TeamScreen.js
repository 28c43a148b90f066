import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, ListCard, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { useSendInvitation, useTeam } from '../../hooks/useTeam';
import { emailRule } from '../../utils/formRules';
import { FormSheet } from './FormSheet';
import { InvitationRow, MemberRow } from './TeamRows';

function TeamCards({ team: { members, invitations } }) {
  const { t } = useTranslation();
  const hasOnlyOwner = members.length === 1 && invitations.length === 0;

  return (
    <>
      <ListCard title={t('settings.team.members')}>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListCard>
      {invitations.length > 0 ? (
        <ListCard title={t('settings.team.invitations')}>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} />
          ))}
        </ListCard>
      ) : null}
      {hasOnlyOwner ? (
        <EmptyState icon="people-outline" title={t('settings.team.empty')} message={t('settings.team.driverAccess')} />
      ) : (
        <Banner icon="eye-off-outline">{t('settings.team.driverAccess')}</Banner>
      )}
    </>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  const sendInvitation = useSendInvitation();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.team.title')} />}
      footer={
        <Button label={t('settings.team.invite')} icon="person-add-outline" onPress={() => setIsInviting(true)} />
      }
      onRefresh={teamQuery.refetch}
    >
      <QueryState query={teamQuery}>{(team) => <TeamCards team={team} />}</QueryState>
      <FormSheet
        title={t('settings.team.invite')}
        subtitle={t('settings.team.inviteHint')}
        visible={isInviting}
        onClose={() => setIsInviting(false)}
        mutation={sendInvitation}
        submitLabel={t('settings.team.send')}
        successMessage={t('settings.team.invitationSent')}
        fields={[
          { name: 'name', label: t('settings.team.driverName'), autoCapitalize: 'words', autoComplete: 'off' },
          {
            name: 'email',
            rules: emailRule,
            label: t('settings.team.driverEmail'),
            inputMode: 'email',
            autoCapitalize: 'none',
            autoComplete: 'off',
            autoCorrect: false,
          },
        ]}
      />
    </Screen>
  );
}
