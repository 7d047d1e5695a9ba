import type { TeamMember } from '@wimpel/domain/team/members';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { TintedCircle } from '@/components/ui/TintedCircle';
import { ROLE_ICONS } from '@/constants/roleIcons';

interface MemberAvatarProps {
  member: Pick<TeamMember, 'displayName' | 'roles'>;
  isLarge?: boolean;
}

function getInitials(displayName: string): string {
  const words = displayName.split(' ').slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The member's initials in the colour of their first role. */
export function MemberAvatar({ member, isLarge }: MemberAvatarProps): ReactElement {
  const { tone } = ROLE_ICONS[member.roles[0] ?? 'waiter'];
  return (
    <TintedCircle tone={tone} size={isLarge ? 64 : 40}>
      <Text aria-hidden variant={isLarge ? 'amount' : 'strong'} color={tone} maxScale={1}>
        {getInitials(member.displayName)}
      </Text>
    </TintedCircle>
  );
}
