import type { MenuEntry } from '@wimpel/domain/menu/menuSettings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { goBack } from '@/components/shell/goBack';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { BottomBar } from '@/components/ui/BottomBar';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSetArchived } from '@/hooks/menu/useMenuActions';

interface MenuEntryGateProps extends Pick<MenuEntry, 'type' | 'id'> {
  children: ReactNode;
}

/** Shows the form of a new or unarchived entry. An archived entry offers its restore, which is the undo of archiving. */
export function MenuEntryGate({ type, id, children }: MenuEntryGateProps): ReactNode {
  const { t } = useTranslation();
  const entry = useFestivalView((view) => view.settings[type][id]);
  const setArchived = useSetArchived();
  if (id === 'new') return children;
  if (!entry) return <NotFoundScreen />;
  if (!entry.isArchived) return children;

  return (
    <FestivalScreen title={entry.name}>
      <EmptyState icon="archive" tone="gray" title={t('menu.archived')} message={t(`menu.archiveEffects.${type}`)} />
      <BottomBar>
        <ButtonRow
          secondary={{ label: t('menu.restore'), onPress: () => setArchived(entry, false) }}
          primary={{ label: t('common.done'), onPress: goBack }}
        />
      </BottomBar>
    </FestivalScreen>
  );
}
