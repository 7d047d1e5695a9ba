import { parseJoinText } from '@wimpel/domain/team/joinLink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLoadInvitation, type ScannedInvitation } from '@/hooks/join/useJoinActions';
import { InvitationForm } from './InvitationForm';

export function InvitationScanner({ onJoined }: { onJoined: () => void }): ReactElement {
  const { t } = useTranslation();
  const loadInvitation = useLoadInvitation();
  const [invitation, setInvitation] = useState<ScannedInvitation | null>(null);
  if (invitation) return <InvitationForm invitation={invitation} onJoined={onJoined} />;

  return (
    <ScrollBody>
      <CodeScanner
        hint={t('join.scanHint')}
        label={t('auth.code')}
        inputProps={{ placeholder: t('join.codePlaceholder') }}
        onSubmit={async (text) => setInvitation(await loadInvitation(parseJoinText(text)))}
      />
    </ScrollBody>
  );
}
