import assert from 'node:assert/strict';
import { range } from 'es-toolkit';
import { writeSale } from '../support/fiscalActions';
import { createHttpClient } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';

const REGISTER_COUNT = 10;
const OPERATIONS_BETWEEN_FAULTS = 60;

/** Repeats `push` until a node answers it, and returns the ids of the acknowledged operations. */
async function sendPush(http, push) {
  let response;
  await waitUntil(async () => {
    response = await http.post('/sync/push', push).catch(() => null);
    return response !== null && response.status < 500;
  });
  assert.ok([200, 409].includes(response.status), `push returned status ${response.status}`);
  return response.body.results.map((result) => result.operationId);
}

/**
 * Runs each of `faults` while registers sell without a pause, and returns the acknowledged operation ids.
 * Unlike a device, a register here never sends an acknowledged operation again, which would hide its loss.
 */
export async function runUnderLoad(serverProcess, festival, faults) {
  const http = createHttpClient(serverProcess, festival.accessToken);
  const acknowledgedIds = [];
  let isSelling = true;

  async function sellContinuously() {
    const register = festival.createRegister('waiter');
    while (isSelling) {
      writeSale(register, [[1, 'Sausage']]);
      acknowledgedIds.push(...(await sendPush(http, register.takePush())));
    }
  }

  function waitForSales() {
    const expectedCount = acknowledgedIds.length + OPERATIONS_BETWEEN_FAULTS;
    return waitUntil(() => acknowledgedIds.length >= expectedCount);
  }

  async function runFaults() {
    try {
      for (const runFault of faults) {
        await waitForSales();
        await runFault();
      }
      await waitForSales();
    } finally {
      isSelling = false;
    }
  }

  await Promise.all([runFaults(), ...range(REGISTER_COUNT).map(sellContinuously)]);
  return acknowledgedIds;
}
