import { HISTORY_PAGE_SIZE, type HistoryPage, type HistoryQuery } from '@wimpel/domain/history/historyEntry';
import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { FestivalScope } from '../database/tables';

export async function getHistoryPage(
  { db, clubId, festivalId }: FestivalScope,
  { beforeId, ...filter }: HistoryQuery,
): Promise<HistoryPage> {
  const rows = await db
    .selectFrom('historyEntries')
    .selectAll()
    .where((builder) => builder.and({ ...filter, clubId, festivalId }))
    // An order without `authorId` is a guest's. It is listed as its receipt, so an unpaid one never appears.
    .where((builder) => builder.or([builder('kind', '!=', 'order'), builder('authorId', 'is not', null)]))
    .$if(beforeId !== undefined, (query) =>
      query.where(
        sql<boolean>`(created_at, id) < (select created_at, id from history_entries where id = ${beforeId} and club_id = ${clubId})`,
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(HISTORY_PAGE_SIZE + 1)
    .execute();
  return {
    entries: rows.slice(0, HISTORY_PAGE_SIZE).map((row) => omit(row, ['clubId', 'festivalId'])),
    hasMore: rows.length > HISTORY_PAGE_SIZE,
  };
}
