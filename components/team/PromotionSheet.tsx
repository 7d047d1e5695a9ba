import { passwordConfirmationSchema } from '@wimpel/domain/accounts/profileSchemas';
import type { TeamMember } from '@wimpel/domain/team/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnPasswordField } from '@/components/account/OwnPasswordField';
import { FormSheet } from '@/components/shell/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface PromotionSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function PromotionSheet({ member, onClose }: PromotionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { promoteMember } = useMemberActions();
  const form = useSchemaForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    onSubmit: (request) => promoteMember(member.userId, request),
    onSuccess: onClose,
  });
  const { displayName: name, email } = member;
  const sheetProps = { title: t('team.admins.promote'), subtitle: name, onClose };

  if (email === null) {
    return (
      <Sheet {...sheetProps}>
        <Notice tone="amber" message={t('errors.credentialRequired')} />
      </Sheet>
    );
  }
  return (
    <FormSheet form={form} submitButton={{ label: t('team.admins.promote') }} {...sheetProps}>
      <Notice tone="blue" message={t('team.admins.rights')} />
      <Text color="muted">{t('team.admins.promoteMessage', { name, email })}</Text>
      <OwnPasswordField control={form.control} name="password" enterKeyHint="go" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}
