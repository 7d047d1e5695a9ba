import type { Club } from '@wimpel/domain/accounts/accountSettings';
import { hasPermission, type Permission } from '@wimpel/domain/accounts/permissions';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { Menu } from '@wimpel/domain/menu/buildMenu';
import { useStore } from 'zustand';
import { useFestivalContext } from '@/contexts/FestivalContext';
import type { FestivalView } from '@/types/festivalView';
import { getClub, getFestival } from '@/utils/settingSelectors';

/** Renders again when the selected part changes. Wrap a selector that builds an array in `useShallow`. */
export function useFestivalView<Selected>(selector: (view: FestivalView) => Selected): Selected {
  return useStore(useFestivalContext().viewStore, selector);
}

export function useFestival(): Festival {
  return useFestivalView((view) => getFestival(view.settings));
}

export function useClub(): Club {
  return useFestivalView((view) => getClub(view.settings));
}

export function useMenu(): Menu {
  return useFestivalView((view) => view.menu);
}

export function usePermission(permission: Permission): boolean {
  return useFestivalView((view) => hasPermission(view.roles, permission));
}
