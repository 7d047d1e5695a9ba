import { helperRoleSchema, isAdmin, rolesRequestSchema, type TeamMember } from '@wimpel/domain/team/members';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { DividedList } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { CheckRow } from './CheckRow';

interface RolesSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function RolesSheet({ member, onClose }: RolesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setMemberRoles } = useMemberActions();
  const form = useSchemaForm({
    schema: rolesRequestSchema,
    defaultValues: { roles: member.roles.filter((role) => role !== 'admin') },
    onSubmit: (request) => setMemberRoles(member.userId, request),
    onSuccess: onClose,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'roles' });

  return (
    <FormSheet form={form} title={t('team.member.roles')} subtitle={member.displayName} onClose={onClose}>
      {isAdmin(member) && (
        <Notice tone="amber" message={t('team.admins.demoteWarning', { name: member.displayName })} />
      )}
      <DividedList>
        {helperRoleSchema.options.map((role) => (
          <CheckRow
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`team.roleDescriptions.${role}`)}
            isChecked={field.value.includes(role)}
            onPress={() => field.onChange(xor(field.value, [role]))}
          />
        ))}
      </DividedList>
      {fieldState.invalid && <Notice tone="red" message={t('team.member.roleRequired')} />}
    </FormSheet>
  );
}
