import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/goBack';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSelectFestival, useSession, useSignOut } from '@/hooks/useSession';
import { AppearanceSection } from './AppearanceSection';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { account, festivalId } = useSession();
  const selectFestival = useSelectFestival();
  const signOut = useSignOut();
  if (!account) return null;

  function switchFestival(): void {
    router.dismissTo('/');
    selectFestival(null);
  }

  return (
    <Screen title={t('account.title')} subtitle={account.clubName} onBack={goBack}>
      <ScrollBody>
        <ListCard>
          <ListRow
            title={account.displayName}
            subtitle={account.email}
            leading={<IconCircle icon="person" tone="blue" />}
          />
          {festivalId !== null && (
            <ListRow
              title={t('account.switchFestival')}
              leading={<IconCircle icon="swap-horizontal" tone="violet" />}
              onPress={switchFestival}
            />
          )}
        </ListCard>
        <AppearanceSection />
        <ListCard>
          <ListRow
            title={t('account.signOut')}
            titleColor="red"
            subtitle={t('account.signOutHint')}
            leading={<IconCircle icon="log-out" tone="red" />}
            onPress={signOut}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
