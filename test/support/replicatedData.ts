import { omit, pickBy, mapValues } from 'es-toolkit';
import { backUpDatabase } from './databaseBackup';

/** The tables of a club that differ between its nodes by design. All others must agree. */
const NODE_LOCAL_TABLES = [
  'changes',
  'club_versions',
  'cloud_link',
  'device_contacts',
  'node_identity',
  'pairing_codes',
  'peer_states',
  'print_jobs',
  'reset_codes',
  'store_purchases',
  'signing_queue',
  'signing_states',
];

const RUNNING_SUM_TABLES = ['report_totals', 'report_articles', 'report_waits', 'promotion_uses'];

/** A sum that returned to zero leaves a row only on a node that booked its parts in separate transactions. */
function hasNonZeroSum(row) {
  return Object.values(omit(row, ['seconds']))
    .flat()
    .some((value) => typeof value === 'number' && value !== 0);
}

/** An operation that reached both nodes directly has an arrival time on each. */
function serializeRow(row) {
  return JSON.stringify(row, (key, value) => {
    if (key === 'received_at' || key === 'receivedAt') return undefined;
    return key === 'flags' ? value.toSorted() : value;
  });
}

/** Returns the content that two nodes with one club must have in common, in a comparable form. */
export function getReplicatedData(backup) {
  const comparedTables = mapValues(omit(backup, NODE_LOCAL_TABLES), (rows, tableName) =>
    RUNNING_SUM_TABLES.includes(tableName) ? rows.filter(hasNonZeroSum) : rows,
  );
  const tables = pickBy(comparedTables, (rows) => rows.length > 0);
  return mapValues(tables, (rows) => rows.map(serializeRow).sort());
}

export async function readReplicatedData(node, clubId) {
  const backup = await backUpDatabase(node);
  return getReplicatedData(mapValues(backup, (rows) => rows.filter((row) => row.club_id === clubId)));
}
