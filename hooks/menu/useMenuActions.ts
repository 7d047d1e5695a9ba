import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { MenuEntry, MenuOrderRequest } from '@wimpel/domain/menu/menuSettings';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useAction } from '@/hooks/useAction';
import { useOptimisticSetting } from '@/hooks/useOptimisticSetting';
import * as menuApi from '@/services/api/menuApi';

export function useSetArchived(): (entry: MenuEntry, isArchived: boolean) => void {
  return useAction(useSaveSettings(menuApi.setArchived));
}

export function useSoldOutSwitch(item: MenuItem): [boolean, (isSoldOut: boolean) => void] {
  const setSoldOut = useSaveSettings(menuApi.setSoldOut);
  return useOptimisticSetting(item.isSoldOut, (isSoldOut) => setSoldOut(item.id, isSoldOut));
}

export function useMenuOrder(
  parentType: MenuOrderRequest['parentType'],
  parentId: string,
): [string[], (entryIds: string[]) => void] {
  const menuOrder = useFestivalView((view) => view.settings.menuOrder[parentId]);
  const saveMenuOrder = useSaveSettings(menuApi.saveMenuOrder);
  return useOptimisticSetting(menuOrder?.entryIds ?? [], (entryIds) =>
    saveMenuOrder(parentId, { parentType, entryIds }),
  );
}
