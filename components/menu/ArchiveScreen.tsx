import { getArticleLabel, type MenuEntry } from '@wimpel/domain/menu/menuSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Chip } from '@/components/ui/Chip';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useArchivedEntries } from '@/hooks/menu/useArchivedEntries';
import { useSetArchived } from '@/hooks/menu/useMenuActions';

function ArchivedRow({ entry }: { entry: MenuEntry }): ReactElement {
  const { t } = useTranslation();
  const setArchived = useSetArchived();
  const name = entry.type === 'article' ? getArticleLabel(entry) : entry.name;
  return (
    <ListRow
      title={name}
      subtitle={t(`menu.${entry.type}`)}
      leading={
        entry.type === 'article' ? (
          <FoodIcon icon={entry.icon} tone="gray" />
        ) : (
          <IconCircle icon={entry.type === 'category' ? 'pricetag' : 'layers-outline'} tone="gray" />
        )
      }
      trailing={
        <Chip
          label={t('menu.restore')}
          accessibilityLabel={`${t('menu.restore')}: ${name}`}
          onPress={() => setArchived(entry, false)}
        />
      }
    />
  );
}

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useArchivedEntries();
  return (
    <FestivalScreen title={t('menu.archive')}>
      {entries.length === 0 ? (
        <EmptyState icon="archive" title={t('menu.emptyArchiveTitle')} message={t('menu.emptyArchiveMessage')} />
      ) : (
        <SectionListBody
          sections={[{ key: 'archive', items: entries }]}
          getKey={(entry) => entry.id}
          renderRow={(entry) => (
            // A restored row disappears, and the next one takes its position under the finger.
            <DoubleTapGuard resetKey={entries.length}>
              <ArchivedRow entry={entry} />
            </DoubleTapGuard>
          )}
        />
      )}
    </FestivalScreen>
  );
}
