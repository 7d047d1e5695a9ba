import { SETTING_TYPES, type Setting } from '@wimpel/domain/settings/setting';
import type { ClubScope } from '../database/tables';
import { findSettings } from '../settings/settingQueries';
import type { Change } from './tables';

/** Returns the current version of each setting that `changes` name. */
export async function loadChangedSettings(scope: ClubScope, changes: Change[]): Promise<Setting[]> {
  const settings: Setting[] = [];
  for (const type of SETTING_TYPES) {
    const ids = changes.filter((change) => change.entityType === type).map((change) => change.entityId);
    if (ids.length > 0) settings.push(...(await findSettings(scope, type, ids)));
  }
  return settings;
}
