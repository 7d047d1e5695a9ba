import type { IssuedCode } from '@wimpel/domain/team/invitation';
import { adminInvitationRequestSchema } from '@wimpel/domain/team/invitationRequests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnPasswordField } from '@/components/account/OwnPasswordField';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { Card } from '@/components/ui/Card';
import { EmailField } from '@/components/ui/form/EmailField';
import { Notice } from '@/components/ui/Notice';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useInvitationActions } from '@/hooks/team/useInvitationActions';
import { useLanguage } from '@/hooks/useLanguage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { OpenAdminInvitations } from './OpenAdminInvitations';
import { PersonalCodeSheet } from './PersonalCodeSheet';

export function InviteAdminScreen(): ReactElement {
  const { t } = useTranslation();
  const club = useClub();
  const { inviteAdmin } = useInvitationActions();
  const [sent, setSent] = useState<{ email: string; issuedCode: IssuedCode } | null>(null);
  const form = useSchemaForm({
    schema: adminInvitationRequestSchema,
    defaultValues: { email: '', password: '', language: useLanguage() },
    onSubmit: async (request) => setSent({ email: request.email, issuedCode: await inviteAdmin(request) }),
  });

  function closeSheet(): void {
    form.reset();
    setSent(null);
  }

  return (
    <FestivalScreen title={t('team.admins.invite')} subtitle={club.name}>
      <FormBody form={form} submitButton={{ icon: 'mail', label: t('team.admins.send') }}>
        <Notice tone="blue" message={t('team.admins.rights')} />
        <Card>
          <EmailField
            control={form.control}
            name="email"
            autoComplete="off"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <OwnPasswordField control={form.control} name="password" enterKeyHint="send" onSubmitEditing={form.submit} />
        </Card>
        <OpenAdminInvitations />
      </FormBody>
      {sent && (
        <PersonalCodeSheet
          title={t('team.admins.sentTitle')}
          subtitle={sent.email}
          message={t('team.admins.sentMessage')}
          issuedCode={sent.issuedCode}
          onClose={closeSheet}
        />
      )}
    </FestivalScreen>
  );
}
