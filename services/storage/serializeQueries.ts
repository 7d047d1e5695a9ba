import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { sortBy } from 'es-toolkit';

/** Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to three bytes. */
const MAX_LENGTH = 600_000;

/** Serializes the query cache, and omits its largest queries as far as `MAX_LENGTH` requires. */
export function serializeQueries(client: PersistedClient): string {
  const entries = client.clientState.queries.map((query) => ({ query, length: JSON.stringify(query).length }));
  const queries = [];
  let totalLength = 0;
  for (const { query, length } of sortBy(entries, ['length'])) {
    totalLength += length;
    if (totalLength <= MAX_LENGTH) queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
