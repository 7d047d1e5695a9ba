import type { Account } from '@wimpel/domain/accounts/authSchemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/useSession';

/** Asks first if the user has no password, and so cannot sign in again without an admin. */
export function SignOutRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('account.signOut')}
        titleColor="red"
        subtitle={t('account.signOutHint')}
        leading={<IconCircle icon="log-out" tone="red" />}
        onPress={account.email === null ? () => setIsConfirming(true) : signOut}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={t('account.signOutWarning')}
          confirm={{ label: t('account.signOut'), onPress: signOut }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
