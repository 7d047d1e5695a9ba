import { useMutation } from '@tanstack/react-query';
import { joinCodeValiditySchema, type JoinCodeValidity } from '@wimpel/domain/team/invitation';
import type { HelperRole } from '@wimpel/domain/team/members';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Field } from '@/components/ui/Field';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ROLE_ICONS } from '@/constants/roleIcons';
import { useInvitationActions } from '@/hooks/team/useInvitationActions';

interface JoinCodeFormProps {
  role: HelperRole;
  header: ReactNode;
}

export function JoinCodeForm({ role, header }: JoinCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { issueJoinCode } = useInvitationActions();
  const [validity, setValidity] = useState<JoinCodeValidity>('festival');
  const { mutate, isPending, error } = useMutation({ mutationFn: () => issueJoinCode({ role, validity }) });

  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={error} />
          <Button icon="qr-code" label={t('team.codes.create')} isLoading={isPending} onPress={mutate} />
        </>
      }
    >
      {header}
      <EmptyCard
        icon={ROLE_ICONS[role].icon}
        title={t('team.codes.emptyTitle')}
        message={t('team.codes.emptyMessage')}
      />
      <Field label={t('team.codes.validity')}>
        <SegmentedControl
          options={joinCodeValiditySchema.options.map((value) => ({
            value,
            label: t(`team.codes.validities.${value}`),
          }))}
          value={validity}
          onChange={setValidity}
        />
      </Field>
    </ScrollBody>
  );
}
