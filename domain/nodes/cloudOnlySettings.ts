import type { SettingType } from '../settings/setting';
import type { NodeKind } from './nodes';

/** An on-site node neither writes nor sends these, and the cloud ignores them if one does. */
export const CLOUD_ONLY_SETTING_TYPES: readonly SettingType[] = ['nodePairing', 'entitlement'];

export function canWriteSetting(nodeKind: NodeKind, type: SettingType): boolean {
  return nodeKind === 'cloud' || !CLOUD_ONLY_SETTING_TYPES.includes(type);
}
