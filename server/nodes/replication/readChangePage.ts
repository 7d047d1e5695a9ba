import { canWriteSetting } from '@wimpel/domain/nodes/cloudOnlySettings';
import type { NodeKind } from '@wimpel/domain/nodes/nodes';
import { MAX_PAGE_CHANGES, type ChangePage } from '@wimpel/domain/nodes/replication';
import type { AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { keyBy, omit, pick, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { listChangesAfter, listFirstChanges, type LogPosition } from '../../changes/changeQueries';
import { loadChangedSettings } from '../../changes/loadChangedSettings';
import type { ChangeRow } from '../../changes/tables';
import { isAnyOf } from '../../database/isAnyOf';
import type { ClubScope } from '../../database/tables';

/** Small enough to pass a weak mobile uplink within the request timeout. */
const MAX_PAGE_BYTES = 500_000;

function listOperationIds(changes: ChangeRow[]): string[] {
  return uniq(changes.filter((change) => change.entityType === 'operation').map((change) => change.entityId));
}

/** Returns the longest prefix of `changes` whose operations fit into a page, and at least one change. */
async function limitToPageBytes({ db, clubId }: ClubScope, changes: ChangeRow[]): Promise<ChangeRow[]> {
  if (changes.length <= 1) return changes;
  const rows = await db
    .selectFrom('operations')
    .select(['id', sql<number>`octet_length(coalesce(refused_body, records::text))`.as('byteLength')])
    .where('clubId', '=', clubId)
    .where(isAnyOf('id', listOperationIds(changes)))
    .execute();
  const rowsById = keyBy(rows, (row) => row.id);

  let byteLength = 0;
  for (const [index, change] of changes.entries()) {
    byteLength += rowsById[change.entityId]?.byteLength ?? 0;
    if (byteLength > MAX_PAGE_BYTES && index > 0) return changes.slice(0, index);
  }
  return changes;
}

/** Keeps log order, so that the peer books the operations in the sequence in which they arrived here. */
async function loadOperations({ db, clubId }: ClubScope, changes: ChangeRow[]): Promise<AdmittedOperation[]> {
  const ids = listOperationIds(changes);
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('operations')
    .selectAll()
    .where('clubId', '=', clubId)
    .where(isAnyOf('id', ids))
    .execute();
  const operationsById = new Map(rows.map((row) => [row.id, omit(row, ['clubId'])]));
  return ids.flatMap((id) => operationsById.get(id) ?? []);
}

/** Reads the page after `position`. It starts over if the log lacks `position`, as it does after a restore. */
export async function readChangePage(
  scope: ClubScope,
  nodeKind: NodeKind,
  position: LogPosition | null,
): Promise<ChangePage> {
  const following = position && (await listChangesAfter(scope, position, MAX_PAGE_CHANGES));
  const candidates = following ?? (await listFirstChanges(scope, MAX_PAGE_CHANGES));
  const changes = await limitToPageBytes(scope, candidates);
  const after = following ? position : null;
  const lastChange = changes.at(-1);
  const settings = await loadChangedSettings(scope, changes);
  return {
    after,
    until: lastChange ? pick(lastChange, ['version', 'id']) : after,
    hasMore: changes.length < candidates.length || changes.length === MAX_PAGE_CHANGES,
    settings: settings.filter((setting) => canWriteSetting(nodeKind, setting.type)),
    operations: await loadOperations(scope, changes),
  };
}
