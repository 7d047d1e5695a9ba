import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useInvitationActions } from '@/hooks/team/useInvitationActions';
import { useInvitations } from '@/hooks/team/useTeamQueries';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';

export function OpenAdminInvitations(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useClub();
  const revokeInvitation = useAction(useInvitationActions().revokeInvitation);
  const invitations = useInvitations().data?.filter(({ kind }) => kind === 'admin');
  if (!invitations?.length) return null;

  return (
    <Section title={t('team.admins.open')}>
      <ListCard>
        {invitations.map(({ id, email, expiresAt }) => (
          <Row key={id}>
            <Column fills>
              <ListRow
                title={email ?? ''}
                subtitle={t('team.codes.validUntil', { time: formatDateTime(expiresAt, timeZone, language) })}
              />
            </Column>
            <IconButton
              icon="trash"
              tone="red"
              label={t('team.admins.revoke', { email })}
              onPress={() => revokeInvitation(id)}
            />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}
