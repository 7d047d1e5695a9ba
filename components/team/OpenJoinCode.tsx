import type { IssuedCode } from '@wimpel/domain/team/invitation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '@/components/shell/ConfirmRequestSheet';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useInvitationActions } from '@/hooks/team/useInvitationActions';
import { CodeDisplay } from './CodeDisplay';
import { ShareLinkButton } from './ShareLinkButton';

interface OpenJoinCodeProps extends IssuedCode {
  id: string;
  header: ReactNode;
}

export function OpenJoinCode({ id, code, expiresAt, header }: OpenJoinCodeProps): ReactElement {
  const { t } = useTranslation();
  const { revokeInvitation } = useInvitationActions();
  const [isRevoking, setIsRevoking] = useState(false);

  return (
    <ScrollBody footer={<ShareLinkButton code={code} />}>
      {header}
      <Card>
        <CodeDisplay code={code} expiresAt={expiresAt} />
        <Divider />
        <Text color="muted" align="center">
          {t('team.codes.instruction')}
        </Text>
      </Card>
      <Button variant="destructive" label={t('team.codes.revoke')} onPress={() => setIsRevoking(true)} />
      {isRevoking && (
        <ConfirmRequestSheet
          title={t('team.codes.revokeTitle')}
          message={t('team.codes.revokeMessage')}
          confirmLabel={t('team.codes.revoke')}
          successMessage={t('team.codes.revoked')}
          onConfirm={() => revokeInvitation(id)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </ScrollBody>
  );
}
