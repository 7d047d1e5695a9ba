import type { Account } from '@wimpel/domain/accounts/authSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { ScannedInvitation } from '@/hooks/join/useJoinActions';
import { useSignOut } from '@/hooks/useSession';
import { InvitationBody } from './InvitationBody';

interface SignOutPromptProps {
  account: Account;
  invitation: ScannedInvitation;
}

/** For a code that leads to another account than the signed-in one. */
export function SignOutPrompt({ account, invitation }: SignOutPromptProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <InvitationBody invitation={invitation} action={{ label: t('join.signOutAndContinue'), onPress: signOut }}>
      <Notice tone="blue" message={t('join.otherAccount', { name: account.displayName, club: account.clubName })} />
      {account.email === null && <Notice tone="amber" message={t('account.signOutWarning')} />}
    </InvitationBody>
  );
}
