import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@wimpel/domain/common/time';
import type { FiscalSignature, Outage } from '@wimpel/domain/fiscal/fiscalSignature';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import type { FestivalColumns } from '@wimpel/server/database/tables';
import type { RecordKey } from '@wimpel/server/exports/assignClosings';
import { listRecordKeys } from '@wimpel/server/exports/loadExportPlan';
import { connectModule } from '@wimpel/server/fiscal/connectModule';
import { loadJournal } from '@wimpel/server/fiscal/loadJournal';
import { getSignedContent } from '@wimpel/server/fiscal/signRecord';
import { getSetting } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { writeNodeRecords } from '@wimpel/server/sync/writeNodeRecords';
import { chunk, sortBy } from 'es-toolkit';
import { createFakeTseValues } from '../fakes/FakeFiscalSigner';

const BATCH_SIZE = 200;
const OFFLINE_DURATION_MS = 4 * MINUTE_MS;

type RecordTime = Pick<RecordKey, 'id' | 'createdAt'>;

/** Signs a seeded festival as if the fake module had always been on. One receipt's phone was offline for a while. */
export async function seedSignatures(context: ServerContext, { clubId, festivalId }: FestivalColumns): Promise<void> {
  const scope = { db: context.db, clubId, festivalId };
  const { isSmallBusiness } = await getSetting(scope, 'club', clubId);
  const records = await listRecordKeys(scope);
  const receipts = records.filter((record) => record.kind === 'receipt');
  const lateReceiptId = receipts[Math.floor(receipts.length / 2)]?.id;
  const getSigningMs = ({ id, createdAt }: RecordTime): number =>
    Date.parse(createdAt) + (id === lateReceiptId ? OFFLINE_DURATION_MS : SECOND_MS);
  const getOutage = (record: RecordTime): Outage | null =>
    record.id === lateReceiptId
      ? { reason: 'deviceOffline', startedAt: record.createdAt, endedAt: toTimestamp(getSigningMs(record)) }
      : null;

  let signedCount = 0;
  for (const recordIds of chunk(
    sortBy(records, [getSigningMs]).map((record) => record.id),
    BATCH_SIZE,
  )) {
    const { entries } = await loadJournal(scope, recordIds, isSmallBusiness);
    const signatures = entries.map((entry, index): FiscalSignature => ({
      ...getSignedContent(entry, festivalId),
      ...createFakeTseValues(signedCount + index + 1, getSigningMs(entry.record)),
      type: 'fiscalSignature',
      id: randomUUID(),
      recordId: entry.record.id,
      isSmallBusiness,
      outage: getOutage(entry.record),
      abandonedTransactionNumbers: [],
    }));
    await runFestivalWrite(context, scope, (write) => writeNodeRecords(write, signatures));
    signedCount += signatures.length;
  }

  // Last, so that a running server finds nothing left to sign.
  await connectModule(context, scope, 'http://localhost:1500');
  await runFestivalWrite(context, scope, async (write) => {
    const festival = await getSetting(write, 'festival', festivalId);
    await saveSetting(write, { ...festival, modules: { ...festival.modules, fiscal: true } });
  });
}
