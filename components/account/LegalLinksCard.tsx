import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useLegalLinks } from '@/hooks/account/useAccountQueries';
import { useAction } from '@/hooks/useAction';

const LINKS = [
  { key: 'privacyPolicyUrl', labelKey: 'account.privacyPolicy', icon: 'shield-checkmark' },
  { key: 'imprintUrl', labelKey: 'account.imprint', icon: 'document-text' },
] as const;

/** Shows the links that the node's operator has configured. */
export function LegalLinksCard(): ReactElement | null {
  const { t } = useTranslation();
  const urls = useLegalLinks();
  const openLink = useAction(openURL);
  if (!urls.privacyPolicyUrl && !urls.imprintUrl) return null;

  return (
    <ListCard>
      {LINKS.map(({ key, labelKey, icon }) => {
        const url = urls[key];
        return url ? (
          <ListRow
            key={key}
            title={t(labelKey)}
            leading={<IconCircle icon={icon} tone="gray" />}
            onPress={() => openLink(url)}
          />
        ) : null;
      })}
    </ListCard>
  );
}
