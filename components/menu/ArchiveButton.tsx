import type { MenuEntry } from '@wimpel/domain/menu/menuSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSetArchived } from '@/hooks/menu/useMenuActions';

export function ArchiveButton({ entry }: { entry: MenuEntry }): ReactElement {
  const { t } = useTranslation();
  const setArchived = useSetArchived();
  return (
    <Column>
      <Button
        variant="destructive"
        icon="archive-outline"
        label={t('menu.moveToArchive')}
        onPress={() => setArchived(entry, true)}
      />
      <Text variant="caption" color="muted" align="center">
        {t(`menu.archiveEffects.${entry.type}`)}
      </Text>
    </Column>
  );
}
