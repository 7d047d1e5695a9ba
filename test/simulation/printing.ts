import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { claimJob } from '@wimpel/server/printing/claimJob';
import { listAvailableJobs } from '@wimpel/server/printing/jobQueue';
import { reportAttempt } from '@wimpel/server/printing/reportAttempt';
import { savePrinterSetting } from '../support/printingFixtures';

const ATTEMPT_RESULTS = [
  { outcome: 'printed' },
  { outcome: 'failed', cause: 'paperOut', mayHavePrinted: false },
  { outcome: 'failed', cause: 'connectionLost', mayHavePrinted: true },
];

/** The simulated nodes never listen, so nothing connects to this printer. */
export function addSimulatedPrinter({ context }, festival) {
  return runFestivalWrite(context, festival, (write) =>
    savePrinterSetting(write, festival.menu, { port: 1, isPaperOnly: true }),
  );
}

export const PRINTING_ACTIONS = {
  attemptSlip: {
    weight: 12,
    async run({ random }, _device, { context }) {
      const result = random.drawItem(ATTEMPT_RESULTS);
      const [job] = await listAvailableJobs(context);
      const claimed = job && (await claimJob(context, job, randomUUID()));
      if (claimed) await reportAttempt(context, job, { ...claimed, result });
    },
  },
};

/** An order that was delivered or cancelled while it was held leaves nothing to prepare. */
function mayLackSlip(records, orderId) {
  const types = records.filter(({ body }) => body.orderId === orderId).map(({ type }) => type);
  return types.includes('orderHold') && (types.includes('delivery') || types.includes('cancellation'));
}

export const PRINTING_INVARIANTS = {
  'every staff order for the grill has one order slip': ({ tables }) => {
    const slipOrderIds = tables.slips
      .filter(({ content }) => content.kind === 'order' && content.guestCode === null)
      .map((row) => row.order_id);
    const expectedIds = tables.records
      .filter(({ type, body }) => type === 'order' && body.source !== 'qr' && body.lines[0].categoryName === 'Grill')
      .map((row) => row.id)
      .filter((id) => slipOrderIds.includes(id) || !mayLackSlip(tables.records, id));
    assert.deepEqual(slipOrderIds.sort(), expectedIds.sort());
  },
  'exactly the pending slips are queued': ({ tables, onSiteTables }) => {
    for (const { slips, print_jobs: jobs } of [tables, onSiteTables]) {
      const pendingIds = slips.filter((row) => row.state === 'pending').map((row) => row.id);
      assert.deepEqual(jobs.map((row) => row.slip_id).sort(), pendingIds.sort());
    }
  },
};
