import type { HistoryEntry } from '@wimpel/domain/history/historyEntry';
import { toHistoryEntry } from '@wimpel/domain/history/toHistoryEntry';
import { MAX_REVIEW_ITEMS, type ReviewItem } from '@wimpel/domain/review/reviewItem';
import { operationSchema, stampRecords, type OperationFlag, type Refusal } from '@wimpel/domain/sync/operation';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';

export async function listConflicts(
  { db, clubId, festivalId }: FestivalScope,
  reviewedKeys: string[],
): Promise<ReviewItem[]> {
  const rows = await db
    .selectFrom('conflicts')
    .select('item')
    .where((builder) => builder.and({ clubId, festivalId }))
    .where(sql<boolean>`key <> all(${reviewedKeys}::text[])`)
    .orderBy('occurredAt', 'desc')
    .limit(MAX_REVIEW_ITEMS)
    .execute();
  return rows.map((row) => row.item);
}

interface FlagGroup {
  registerId: string;
  authorId: string | null;
  flag: OperationFlag;
  operationCount: number;
  occurredAt: string;
}

/** Returns one item per register, author and flag, because one cause usually flags a whole queue. */
export async function listFlaggedOperations({ db, clubId, festivalId }: FestivalScope): Promise<ReviewItem[]> {
  const { rows } = await sql<FlagGroup>`
    select register_id, author_id, flag, count(*) as operation_count, max(received_at) as occurred_at
    from operations cross join unnest(flags) as flag
    where festival_id = ${festivalId} and club_id = ${clubId} and flags <> '{}'
    group by register_id, author_id, flag`.execute(db);
  return rows.map(({ registerId, authorId, ...group }) => ({
    ...group,
    kind: 'flaggedOperations',
    key: `flaggedOperations/${registerId}/${authorId}/${group.flag}/${group.operationCount}`,
    userIds: compact([authorId]),
  }));
}

/** Returns the operation's main entry, unless its body is invalid or holds nothing that the history lists. */
function findMainEntry(refusedBody: string | null, registerId: string): HistoryEntry | undefined {
  const { data: operation } = operationSchema.safeParse(JSON.parse(refusedBody ?? 'null'));
  if (!operation) return undefined;
  return stampRecords(operation, registerId, null)
    .flatMap((record) => toHistoryEntry(record, () => undefined) ?? [])
    .find((entry) => entry.amountCents);
}

export async function listRefusedOperations(
  { db, clubId, festivalId }: FestivalScope,
  reviewedKeys: string[],
): Promise<ReviewItem[]> {
  const key = sql<string>`'refusedOperation/' || id`;
  const rows = await db
    .selectFrom('operations')
    .select([key.as('key'), 'registerId', 'authorId', 'uploadedBy', 'receivedAt', 'refusal', 'refusedBody'])
    .where((builder) => builder.and({ clubId, festivalId }))
    .where('refusal', 'is not', null)
    .where(sql<boolean>`${key} <> all(${reviewedKeys}::text[])`)
    .orderBy('receivedAt', 'desc')
    .limit(MAX_REVIEW_ITEMS)
    .$narrowType<{ refusal: Refusal }>()
    .execute();
  return rows.map((row) => {
    const entry = findMainEntry(row.refusedBody, row.registerId);
    return {
      kind: 'refusedOperation',
      key: row.key,
      occurredAt: row.receivedAt,
      userIds: compact([row.authorId ?? row.uploadedBy]),
      code: row.refusal.code,
      tableNo: entry?.tableNo ?? null,
      amountCents: entry?.amountCents ?? null,
    };
  });
}
