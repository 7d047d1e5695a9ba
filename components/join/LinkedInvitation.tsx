import type { JoinLink } from '@wimpel/domain/team/joinLink';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBody } from '@/components/shell/QueryBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useLinkedInvitation } from '@/hooks/join/useLinkedInvitation';
import { getErrorCode } from '@/utils/getErrorMessage';
import { InvitationForm } from './InvitationForm';

interface LinkedInvitationProps {
  link: JoinLink | null;
  onJoined: () => void;
}

export function LinkedInvitation({ link, onJoined }: LinkedInvitationProps): ReactElement {
  const { t } = useTranslation();
  const query = useLinkedInvitation(link);

  if (getErrorCode(query.error) === 'invalidJoinCode') {
    return (
      <EmptyState
        icon="qr-code"
        tone="amber"
        title={t('join.invalidTitle')}
        message={t('join.invalidMessage')}
        action={{ label: t('join.scanAnother'), onPress: () => router.replace('/join') }}
      />
    );
  }
  return (
    <QueryBody query={query} skeleton={<SkeletonBlock height={190} />}>
      {(invitation) => <InvitationForm invitation={invitation} onJoined={onJoined} />}
    </QueryBody>
  );
}
