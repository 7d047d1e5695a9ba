import type { Role } from '@wimpel/domain/accounts/permissions';
import type { Menu } from '@wimpel/domain/menu/buildMenu';
import type { OrderState } from '@wimpel/domain/orders/orderState';
import type { RegisterContext, RegisterState } from '@wimpel/domain/registers/registerState';
import type { SettingsIndex } from '@wimpel/domain/settings/settingsIndex';
import type { Operation, Refusal } from '@wimpel/domain/sync/operation';
import type { ImmutableRecord } from '@wimpel/domain/sync/records';
import type { FestivalTotals } from '@wimpel/domain/sync/totals';

/** `forbidden`: the node answers, but the user has no role at the festival. */
export type ConnectionStatus = 'connecting' | 'online' | 'slow' | 'offline' | 'forbidden' | 'storageFull';

export interface RefusedOperation {
  operation: Operation;
  refusal: Refusal;
  /** The user has dismissed it. It stays stored, so that the shift totals keep excluding it. */
  isHidden?: boolean;
}

/** What a device knows of its festival. A part that did not change keeps its object identity. */
export interface FestivalView {
  settings: SettingsIndex;
  menu: Menu;
  roles: Role[];
  orders: OrderState[];
  /** As of the last pull, so without the operations in `queue`. */
  totals: FestivalTotals;
  registerId: string;
  register: RegisterState;
  /** The operations that no node has acknowledged, oldest first. */
  queue: Operation[];
  refusals: RefusedOperation[];
  connection: ConnectionStatus;
}

/** Builds the records of one operation from the state at the moment of writing. */
export type BuildRecords = (context: FestivalView & RegisterContext & { createdAt: string }) => ImmutableRecord[];
