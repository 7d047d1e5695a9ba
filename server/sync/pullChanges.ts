import { toTimestamp } from '@wimpel/domain/common/time';
import { isSettingVisible } from '@wimpel/domain/sync/isSettingVisible';
import { EMPTY_ACKNOWLEDGEMENT, type PullQuery, type PullResponse } from '@wimpel/domain/sync/protocol';
import { isEqual, uniq } from 'es-toolkit';
import type { Member } from '../accounts/authentication';
import { getLogHead, listChangesAfter } from '../changes/changeQueries';
import { loadChangedSettings } from '../changes/loadChangedSettings';
import { loadOrderBundles } from '../orders/orderQueries';
import { createUnknownCursorError, decodeCursor, encodeCursor, type Cursor } from './cursor';
import { loadTotals } from './loadTotals';
import { readSnapshotPage } from './readSnapshotPage';
import { getAcknowledgement } from './registerQueries';

const CHANGES_PAGE_SIZE = 200;
/** For a device that is further behind, a snapshot is cheaper than the log. */
const MAX_CHANGES_BEHIND = 5000;

interface Page extends Pick<PullResponse, 'settings' | 'orders' | 'hasMore'> {
  cursor: Cursor;
}

/** The cursor stays at the log head from before the first page, so the next pull covers changes made meanwhile. */
async function pullSnapshot(member: Member, cursor: Cursor | null, nowMs: number): Promise<Page> {
  if (cursor && !(await listChangesAfter(member, cursor, 0))) throw createUnknownCursorError();
  const { version, id } = cursor ?? (await getLogHead(member));
  const { settings, orders, next } = await readSnapshotPage(member, cursor?.snapshot ?? null, nowMs);
  return { settings, orders, hasMore: next !== null, cursor: { version, id, roles: member.roles, snapshot: next } };
}

async function pullLog(member: Member, cursor: Cursor): Promise<Page> {
  const changes = await listChangesAfter(member, cursor, CHANGES_PAGE_SIZE);
  if (!changes) throw createUnknownCursorError();
  const hasMore = changes.length === CHANGES_PAGE_SIZE;
  if (hasMore && (await getLogHead(member)).version - cursor.version > MAX_CHANGES_BEHIND)
    throw createUnknownCursorError();

  const relevantChanges = changes.filter(({ festivalId }) => festivalId === null || festivalId === member.festivalId);
  const { version, id } = changes.at(-1) ?? cursor;
  return {
    settings: await loadChangedSettings(member, relevantChanges),
    orders: await loadOrderBundles(member, uniq(relevantChanges.flatMap((change) => change.orderIds))),
    hasMore,
    cursor: { ...cursor, version, id },
  };
}

/** Needs no transaction: content is read after the cursor, and merging content that is newer than the cursor is harmless. */
export async function pullChanges(
  member: Member,
  { since, registerId }: PullQuery,
  nowMs: number,
): Promise<Omit<PullResponse, 'nodes'>> {
  const cursor = since ? decodeCursor(since) : null;
  if (cursor && !isEqual(cursor.roles, member.roles)) throw createUnknownCursorError();
  const page = cursor && !cursor.snapshot ? await pullLog(member, cursor) : await pullSnapshot(member, cursor, nowMs);

  return {
    cursor: encodeCursor(page.cursor),
    version: page.cursor.version,
    hasMore: page.hasMore,
    nodeTime: toTimestamp(nowMs),
    acknowledged: registerId ? await getAcknowledgement(member, registerId) : EMPTY_ACKNOWLEDGEMENT,
    settings: page.settings.filter((setting) => isSettingVisible(setting, member)),
    orders: page.orders,
    totals: page.hasMore || isEqual(page.cursor, cursor) ? null : await loadTotals(member, nowMs),
  };
}
