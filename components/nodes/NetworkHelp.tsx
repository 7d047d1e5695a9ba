import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppContext } from '@/contexts/AppContext';

/** Lists why a phone may miss the on-site computer. No system tells an app which of the causes applies. */
export function NetworkHelp({ offersRescan }: { offersRescan?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  return (
    <Section title={t('nodes.help.title')}>
      <ListCard>
        <ListRow
          title={t('nodes.help.wifi')}
          subtitle={t('nodes.help.wifiHint')}
          leading={<IconCircle icon="wifi" tone="blue" />}
        />
        <ListRow
          title={t('nodes.help.permission')}
          subtitle={t('nodes.help.permissionHint')}
          leading={<IconCircle icon="shield-checkmark" tone="violet" />}
          onPress={adapters.openSystemSettings}
        />
        {offersRescan && (
          <LinkRow
            title={t('nodes.help.rescan')}
            summary={t('nodes.help.rescanHint')}
            icon="qr-code"
            tone="sky"
            href="/connect"
          />
        )}
      </ListCard>
    </Section>
  );
}
