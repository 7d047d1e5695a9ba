import { groupBy, keyBy } from 'es-toolkit';
import { SETTING_TYPES, type Setting, type SettingOf, type SettingType } from './setting';
import { isNewerVersion } from './settingVersion';

/** Settings by type and id. */
export type SettingsIndex = { [Type in SettingType]: Record<string, SettingOf<Type>> };

export function createSettingsIndex(): SettingsIndex {
  return Object.fromEntries(SETTING_TYPES.map((type) => [type, {}])) as SettingsIndex;
}

/** Returns `index` with the newer of `settings`. A type without changes keeps its object identity. */
export function mergeSettings(index: SettingsIndex, settings: Setting[]): SettingsIndex {
  const newerSettings = settings.filter((setting) => isNewerVersion(setting, index[setting.type][setting.id]));
  let merged = index;
  for (const [type, group] of Object.entries(groupBy(newerSettings, (setting) => setting.type))) {
    merged = { ...merged, [type]: { ...index[type as SettingType], ...keyBy(group, (setting) => setting.id) } };
  }
  return merged;
}

export function listIndexedSettings(index: SettingsIndex): Setting[] {
  return SETTING_TYPES.flatMap((type) => Object.values<Setting>(index[type]));
}
