import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useOnSiteNode } from '@/hooks/nodes/useNodes';
import { formatNodeAddress } from '@/utils/formatNodeAddress';

/** Shows where a sign-in or registration goes, and leads to the screen that changes it. */
export function ConnectButton(): ReactElement {
  const { t } = useTranslation();
  const onSiteNode = useOnSiteNode();
  const label = onSiteNode ? t('nodes.computerAt', { address: formatNodeAddress(onSiteNode.url) }) : t('nodes.connect');
  return <Button variant="plain" icon="laptop-outline" label={label} onPress={() => router.navigate('/connect')} />;
}
