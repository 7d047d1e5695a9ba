import assert from 'node:assert/strict';
import { signPendingRecords } from '@wimpel/server/fiscal/signPendingRecords';
import { noop } from 'es-toolkit';
import { signAllRecords } from '../support/fiscalActions';
import { replicateAll } from '../support/pairedNodes';

const SIGNED_TYPES = ['order', 'lineReplacement', 'cancellation', 'receipt'];

/** The on-site node signs, through a module that is down for one run in three. */
export const SIGNING_ACTIONS = {
  signRecords: {
    weight: 3,
    run({ onSite: { context }, festival, random }) {
      context.fiscalSigner.mode = random.drawItem(['up', 'up', 'down']);
      return signPendingRecords({ ...context, log: { warn: noop } }, festival);
    },
  },
};

/** Lets the module work again, and replicates the remaining signatures. */
export async function recoverSigning(replicationContext, festival) {
  replicationContext.fiscalSigner.mode = 'up';
  await signAllRecords(replicationContext, festival);
  await replicateAll(replicationContext);
}

export const SIGNING_INVARIANTS = {
  'every order, cancellation and receipt is signed': ({ tables }) => {
    const signedIds = new Set(tables.fiscal_signatures.map((row) => row.record_id));
    // A cancellation cannot be signed without its line, which a restore can have erased.
    const lineIds = new Set(tables.order_lines.map((row) => row.id));
    const signableRows = tables.records.filter(({ type, body }) => type !== 'cancellation' || lineIds.has(body.lineId));
    assert.deepEqual(
      signableRows.filter((row) => SIGNED_TYPES.includes(row.type) && !signedIds.has(row.id)),
      [],
    );
  },
};
