import type { SettingType } from '@wimpel/domain/settings/setting';

/** Names what changed. The content stays in its own table, so erasing personal data leaves no copy here. */
export interface Change {
  festivalId: string | null;
  entityType: SettingType | 'operation';
  entityId: string;
  orderIds: string[];
}

export interface ChangeRow extends Change {
  clubId: string;
  version: number;
  /** Random, so that a cursor from another node or from before a restore matches no row. */
  id: string;
  /** The node that the change was replicated from, or `null` if it entered here. */
  sourceNodeId: string | null;
}

export interface ClubVersion {
  version: number;
  /** A random id that changes with every setting of the club. */
  settingsRevision: string;
}

export interface ChangeTables {
  clubVersions: ClubVersion & { clubId: string };
  changes: ChangeRow;
}
