import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import { goBack } from '@/components/shell/goBack';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAppContext } from '@/contexts/AppContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useConnectToAddress, useOnSiteNode } from '@/hooks/nodes/useNodes';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { formatNodeAddress } from '@/utils/formatNodeAddress';
import { NetworkHelp } from './NetworkHelp';

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation();
  const { nodes } = useAppContext().client;
  const { account } = useSession();
  const onSiteNode = useOnSiteNode();
  const connectToAddress = useConnectToAddress();
  const showToast = useShowToast();
  const selectCloud = useAction(async () => {
    await nodes.clearNodes();
    goBack();
  });

  async function submitAddress(text: string): Promise<void> {
    await connectToAddress(text);
    showToast({ tone: 'green', message: t('nodes.connected') });
    goBack();
  }

  return (
    <Screen title={t('nodes.kinds.onSite')} subtitle={onSiteNode && formatNodeAddress(onSiteNode.url)} onBack={goBack}>
      <ScrollBody>
        <CodeScanner
          hint={t('nodes.scanHint')}
          label={t('nodes.address')}
          inputProps={{ autoCapitalize: 'none', inputMode: 'url', placeholder: t('nodes.addressPlaceholder') }}
          onSubmit={submitAddress}
        />
        {onSiteNode && !account && (
          <ListCard>
            <ListRow
              title={t('nodes.useCloud')}
              subtitle={t('nodes.useCloudHint')}
              leading={<IconCircle icon="cloud" tone="sky" />}
              onPress={selectCloud}
            />
          </ListCard>
        )}
        <NetworkHelp />
      </ScrollBody>
    </Screen>
  );
}
