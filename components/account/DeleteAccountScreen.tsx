import type { Account } from '@wimpel/domain/accounts/authSchemas';
import { deletionRequestSchema } from '@wimpel/domain/accounts/profileSchemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/goBack';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useShowToast } from '@/contexts/ToastContext';
import { useCurrentAccount } from '@/hooks/account/useAccountQueries';
import { useProfileActions } from '@/hooks/account/useProfileActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { OwnPasswordField } from './OwnPasswordField';

function DeletionForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { deleteAccount } = useProfileActions();
  const hasPassword = account.email !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSchemaForm({
    schema: deletionRequestSchema,
    defaultValues: { password: hasPassword ? '' : null },
    onSubmit: deleteAccount,
    onSuccess: () => showToast({ tone: 'green', message: t('account.deletion.done') }),
  });
  const submitButton = { label: t('account.deletion.submit'), isLoading: form.isSubmitting, onPress: form.submit };

  // Without a password to type, a double tap on the row that opens this screen would delete the account.
  const footer = hasPassword ? (
    <>
      <ErrorNotice error={form.submitError} />
      <Button variant="danger" {...submitButton} />
    </>
  ) : (
    <Button variant="danger" label={t('account.deletion.title')} onPress={() => setIsConfirming(true)} />
  );
  return (
    <ScrollBody footer={footer}>
      {account.isLastAdmin && <Notice tone="amber" message={t('account.deletion.lastAdmin')} />}
      <ListCard>
        <ListRow
          title={t('account.deletion.erased')}
          subtitle={t('account.deletion.erasedDetails')}
          leading={<IconCircle icon="trash" tone="red" />}
        />
        <ListRow
          title={t('account.deletion.kept')}
          subtitle={t('account.deletion.keptDetails')}
          leading={<IconCircle icon="receipt" tone="gray" />}
        />
      </ListCard>
      {hasPassword && (
        <Card>
          <OwnPasswordField control={form.control} name="password" enterKeyHint="done" />
        </Card>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirm={submitButton}
          error={form.submitError}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollBody>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCurrentAccount();
  return (
    <Screen title={t('account.deletion.title')} subtitle={query.data?.displayName} onBack={goBack}>
      <QueryBody query={query}>{(account) => <DeletionForm account={account} />}</QueryBody>
    </Screen>
  );
}
