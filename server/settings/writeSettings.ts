import { canWriteSetting } from '@wimpel/domain/nodes/cloudOnlySettings';
import type { Setting, SettingOf, SettingType } from '@wimpel/domain/settings/setting';
import { getNextUpdatedAt, isNewerVersion, type SettingVersion } from '@wimpel/domain/settings/settingVersion';
import { groupBy, isEqual, omit, uniq } from 'es-toolkit';
import type { ClubWrite } from '../changes/runClubWrite';
import { upsertRows } from '../database/writeRows';
import { HttpError } from '../http/HttpError';
import { findSetting, findSettings } from './settingQueries';
import { TABLE_BY_SETTING_TYPE, type SettingTables } from './tables';

/** A setting before the node has given it a version. */
export type SettingDraft = { [Type in SettingType]: Omit<SettingOf<Type>, keyof SettingVersion> }[SettingType];

type SettingKey = Pick<Setting, 'type' | 'id'>;

function formatKey({ type, id }: SettingKey): string {
  return `${type}/${id}`;
}

function groupByType<Item extends SettingKey>(items: Item[]): [SettingType, Item[]][] {
  return Object.entries(groupBy(items, (item) => item.type)) as [SettingType, Item[]][];
}

async function loadStoredSettings(write: ClubWrite, keys: SettingKey[]): Promise<Map<string, Setting>> {
  const stored = new Map<string, Setting>();
  for (const [type, group] of groupByType(keys)) {
    const settings = await findSettings(
      write,
      type,
      group.map((key) => key.id),
    );
    for (const setting of settings) stored.set(formatKey(setting), setting);
  }
  return stored;
}

function announceSettings({ clubId, context }: ClubWrite, settings: Setting[], version: number): void {
  for (const festivalId of uniq(settings.map((setting) => setting.festivalId))) {
    context.realtime.emit(clubId, festivalId, { name: 'settings:changed', payload: { version, orders: [] } });
  }
  for (const setting of settings) {
    if (setting.type === 'tokenRevocation' || (setting.type === 'roleGrant' && setting.isArchived)) {
      context.realtime.disconnectUser(clubId, setting.userId);
    }
  }
}

async function storeSettings(write: ClubWrite, settings: Setting[]): Promise<void> {
  for (const [type, group] of groupByType(settings)) {
    const rows = group.map((setting) => ({ ...omit(setting, ['type']), clubId: write.clubId }));
    await upsertRows(
      write.db,
      TABLE_BY_SETTING_TYPE[type],
      ['clubId', 'id'],
      rows as SettingTables[keyof SettingTables][],
    );
  }
  for (const { type, id, festivalId } of settings) {
    write.logChange({ festivalId, entityType: type, entityId: id, orderIds: [] });
  }
  write.afterCommit((version) => announceSettings(write, settings, version));
}

/** Stores local edits, each with a version later than the one that it replaces. */
export async function saveSettings(write: ClubWrite, drafts: SettingDraft[]): Promise<Setting[]> {
  const { clock, node, nodeKind } = write.context;
  const stored = await loadStoredSettings(write, drafts);
  const settings = drafts.map((draft) => {
    if (!canWriteSetting(nodeKind, draft.type)) throw new HttpError('forbidden', `only the cloud writes ${draft.type}`);
    const current = stored.get(formatKey(draft));
    if (current && current.festivalId !== draft.festivalId) {
      throw new HttpError('notFound', `${draft.type} ${draft.id} does not belong to festival ${draft.festivalId}`);
    }
    return { ...draft, updatedAt: getNextUpdatedAt(clock.now(), current), nodeId: node.id };
  });
  await storeSettings(write, settings);
  return settings;
}

export async function saveSetting<Type extends SettingType>(
  write: ClubWrite,
  draft: SettingDraft & { type: Type },
): Promise<SettingOf<Type>> {
  const [setting] = await saveSettings(write, [draft]);
  return setting as SettingOf<Type>;
}

function isUnchanged(current: SettingVersion, draft: object): boolean {
  return isEqual(current, { ...current, ...draft, updatedAt: current.updatedAt, nodeId: current.nodeId });
}

/**
 * Like `saveSetting`, but throws 409 if the stored version is not `expectedUpdatedAt`.
 * A draft that equals the stored setting succeeds, so a request may be repeated.
 */
export async function saveFormEdit<Type extends SettingType>(
  write: ClubWrite,
  draft: SettingDraft & { type: Type },
  expectedUpdatedAt: string | null,
): Promise<SettingOf<Type>> {
  const current = await findSetting<Type>(write, draft.type, draft.id);
  if (current && isUnchanged(current, draft)) return current;
  if (current && current.updatedAt !== expectedUpdatedAt) {
    throw new HttpError(
      'editConflict',
      `expectedUpdatedAt (${expectedUpdatedAt}) is not the stored updatedAt (${current.updatedAt})`,
    );
  }
  return saveSetting<Type>(write, draft);
}

/** Stores those of `settings` that are newer than the stored ones, and keeps their versions. */
export async function mergeVersionedSettings(write: ClubWrite, settings: Setting[]): Promise<void> {
  const stored = await loadStoredSettings(write, settings);
  const newest = new Map<string, Setting>();
  for (const setting of settings) {
    const key = formatKey(setting);
    if (isNewerVersion(setting, newest.get(key) ?? stored.get(key))) newest.set(key, setting);
  }
  await storeSettings(write, [...newest.values()]);
}
