import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/shell/goBack';
import { LinkRow } from '@/components/shell/LinkRow';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSelectFestival, useSession } from '@/hooks/useSession';
import { AppearanceSection } from './AppearanceSection';
import { LegalLinksCard } from './LegalLinksCard';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { account, festivalId } = useSession();
  const selectFestival = useSelectFestival();
  if (!account) return null;

  function switchFestival(): void {
    router.dismissTo('/');
    selectFestival(null);
  }

  return (
    <Screen title={t('account.title')} subtitle={account.clubName} onBack={goBack}>
      <ScrollBody>
        <ProfileCard account={account} />
        <ListCard>
          {festivalId !== null && (
            <ListRow
              title={t('account.switchFestival')}
              leading={<IconCircle icon="swap-horizontal" tone="violet" />}
              onPress={switchFestival}
            />
          )}
          <LinkRow title={t('account.joinWithCode')} icon="qr-code" tone="sky" href="/join" />
        </ListCard>
        <AppearanceSection />
        <LegalLinksCard />
        <ListCard>
          <SignOutRow account={account} />
          <LinkRow title={t('account.deletion.title')} icon="trash" tone="gray" href="/account/delete" />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
