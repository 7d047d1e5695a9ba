import type { RoleGrant } from '@wimpel/domain/accounts/accountSettings';
import { getActiveRoles } from '@wimpel/domain/accounts/permissions';
import { buildMenu, MENU_SETTING_TYPES } from '@wimpel/domain/menu/buildMenu';
import { reconcileRegister } from '@wimpel/domain/registers/registerState';
import type { SettingsIndex } from '@wimpel/domain/settings/settingsIndex';
import { EMPTY_TOTALS } from '@wimpel/domain/sync/totals';
import type { ConnectionStatus, FestivalView } from '@/types/festivalView';
import type { FestivalCache } from './FestivalCache';
import type { RegisterDirectory } from './RegisterDirectory';
import type { FestivalIdentity } from './storageKeys';

export interface MemberIdentity extends FestivalIdentity {
  userId: string;
}

interface ViewSources {
  identity: MemberIdentity;
  cache: FestivalCache;
  registers: RegisterDirectory;
  connection: ConnectionStatus;
}

function reuseIfEqual<Item>(items: Item[], previous: Item[] | undefined): Item[] {
  return previous?.length === items.length && items.every((item, index) => item === previous[index]) ? previous : items;
}

export function listOwnGrants(settings: SettingsIndex, userId: string): RoleGrant[] {
  return Object.values(settings.roleGrant).filter((grant) => grant.userId === userId);
}

/** Reuses the unchanged parts of `previous`, so that components which select them do not render again. */
export function buildFestivalView(
  { identity, cache, registers, connection }: ViewSources,
  previous?: FestivalView,
): FestivalView {
  const settings = cache.settings.index;
  const activeRegister = registers.getActiveRegister(identity);
  const festivalRegisters = registers.listFestivalRegisters(identity);
  const totals = cache.checkpoint?.totals ?? previous?.totals ?? EMPTY_TOTALS;
  const refusedRecords = activeRegister.refusals.flatMap(({ operation }) => operation.records);
  const isMenuUnchanged = previous && MENU_SETTING_TYPES.every((type) => previous.settings[type] === settings[type]);

  return {
    settings,
    menu: isMenuUnchanged
      ? previous.menu
      : buildMenu(settings, settings.festival[identity.festivalId]?.modules.deposit ?? false),
    roles: reuseIfEqual(getActiveRoles(listOwnGrants(settings, identity.userId), identity.festivalId), previous?.roles),
    orders: reuseIfEqual(cache.orders.listStates(), previous?.orders),
    totals,
    registerId: activeRegister.identity.registerId,
    register: reconcileRegister(activeRegister.log.registerState, refusedRecords, totals.remotelyClosedShiftIds),
    queue: reuseIfEqual(
      festivalRegisters.flatMap((register) => register.listQueue()),
      previous?.queue,
    ),
    refusals: reuseIfEqual(
      festivalRegisters.flatMap((register) => register.refusals).filter(({ isHidden }) => !isHidden),
      previous?.refusals,
    ),
    connection,
  };
}
