import { isAdmin, type TeamMember } from '@wimpel/domain/team/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '@/components/shell/ConfirmRequestSheet';
import { goBack } from '@/components/shell/goBack';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ROLE_ICONS } from '@/constants/roleIcons';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFormatRoles } from '@/hooks/team/useFormatRoles';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import { PromotionSheet } from './PromotionSheet';
import { RejoinCodeRow } from './RejoinCodeRow';
import { RolesSheet } from './RolesSheet';

interface MemberActionsProps {
  member: TeamMember;
  members: TeamMember[];
}

export function MemberActions({ member, members }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatRoles = useFormatRoles();
  const { signOutMember, removeMember } = useMemberActions();
  const isSelf = useFestivalContext().userId === member.userId;
  const [sheet, setSheet] = useState<'roles' | 'promotion' | 'signOut' | 'removal' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const name = member.displayName;
  if (isAdmin(member) && members.filter(isAdmin).length === 1) {
    return <Notice tone="blue" message={t('team.member.lastAdmin')} />;
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('team.member.roles')}
          subtitle={formatRoles(member.roles)}
          leading={<IconCircle icon="id-card" tone="blue" />}
          onPress={() => setSheet('roles')}
        />
        {!isAdmin(member) && <RejoinCodeRow member={member} />}
        {!isAdmin(member) && (
          <ListRow
            title={t('team.admins.promote')}
            leading={<IconCircle {...ROLE_ICONS.admin} />}
            onPress={() => setSheet('promotion')}
          />
        )}
      </ListCard>
      <ListCard>
        {!isSelf && (
          <ListRow
            title={t('team.member.signOut')}
            subtitle={t('team.member.signOutSummary')}
            leading={<IconCircle icon="phone-portrait" tone="amber" />}
            onPress={() => setSheet('signOut')}
          />
        )}
        <ListRow
          title={t('team.member.remove')}
          titleColor="red"
          leading={<IconCircle icon="person-remove" tone="red" />}
          onPress={() => setSheet('removal')}
        />
      </ListCard>

      {sheet === 'roles' && <RolesSheet member={member} onClose={closeSheet} />}
      {sheet === 'promotion' && <PromotionSheet member={member} onClose={closeSheet} />}
      {sheet === 'signOut' && (
        <ConfirmRequestSheet
          title={t('team.member.signOutTitle', { name })}
          message={t(member.email ? 'team.member.signOutWithPassword' : 'team.member.signOutWithCode', { name })}
          confirmLabel={t('account.signOut')}
          successMessage={t('team.member.signedOut', { name })}
          onConfirm={() => signOutMember(member.userId)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'removal' && (
        <ConfirmRequestSheet
          title={t('team.member.removeTitle', { name })}
          message={t(isAdmin(member) ? 'team.member.removeAdminMessage' : 'team.member.removeMessage', { name })}
          confirmLabel={t('team.member.removeConfirm')}
          successMessage={t('team.member.removed', { name })}
          onConfirm={() => removeMember(member.userId).then(goBack)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
