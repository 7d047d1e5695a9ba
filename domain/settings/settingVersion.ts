import { toTimestamp } from '../common/time';

export interface SettingVersion {
  updatedAt: string;
  nodeId: string;
}

/** The merge rule for settings: the highest `(updatedAt, nodeId)` wins. */
export function isNewerVersion(candidate: SettingVersion, current: SettingVersion | undefined): boolean {
  if (!current) return true;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.nodeId > current.nodeId;
}

/** Returns an `updatedAt` later than that of `current`, even if the clock is behind it. */
export function getNextUpdatedAt(nowMs: number, current: { updatedAt: string } | undefined): string {
  return toTimestamp(current ? Math.max(nowMs, Date.parse(current.updatedAt) + 1) : nowMs);
}
