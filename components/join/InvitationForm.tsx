import type { ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';
import { AddRoleForm } from './AddRoleForm';
import { AdminJoinForm } from './AdminJoinForm';
import { HelperJoinForm } from './HelperJoinForm';
import type { JoinFormProps } from './InvitationBody';
import { RejoinForm } from './RejoinForm';
import { SignOutPrompt } from './SignOutPrompt';

/** Chooses the form for the kind of code and for who is signed in. */
export function InvitationForm(props: JoinFormProps): ReactElement {
  const { account } = useSession();
  const { kind, clubId } = props.invitation;

  if (account?.clubId === clubId && kind === 'join') return <AddRoleForm account={account} {...props} />;
  if (account) return <SignOutPrompt account={account} invitation={props.invitation} />;
  if (kind === 'admin') return <AdminJoinForm {...props} />;
  return kind === 'rejoin' ? <RejoinForm {...props} /> : <HelperJoinForm {...props} />;
}
