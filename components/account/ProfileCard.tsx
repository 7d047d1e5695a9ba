import type { Account } from '@wimpel/domain/accounts/authSchemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { CredentialSheet } from './CredentialSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

export function ProfileCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'name' | 'credential' | 'password' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const passwordIcon = <IconCircle icon="lock-closed" tone="green" />;

  return (
    <>
      <ListCard>
        <ListRow
          title={account.displayName}
          subtitle={t('account.changeName')}
          leading={<IconCircle icon="person" tone="blue" />}
          onPress={() => setSheet('name')}
        />
        {account.email === null ? (
          <ListRow
            title={t('account.setCredential')}
            subtitle={t('account.setCredentialSummary')}
            leading={passwordIcon}
            onPress={() => setSheet('credential')}
          />
        ) : (
          <ListRow
            title={t('account.changePassword')}
            subtitle={account.email}
            leading={passwordIcon}
            onPress={() => setSheet('password')}
          />
        )}
      </ListCard>
      {sheet === 'name' && <NameSheet displayName={account.displayName} onClose={closeSheet} />}
      {sheet === 'credential' && <CredentialSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
