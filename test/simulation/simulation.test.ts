import { randomUUID } from 'node:crypto';
import { recordSchema } from '@wimpel/domain/sync/records';
import { bookOperations } from '@wimpel/server/sync/bookOperations';
import { difference } from 'es-toolkit';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { runSimulation } from './runSimulation';

const TIMEOUT_MS = 180_000;
const SEED_COUNT = 5;

vi.mock('@wimpel/server/sync/bookOperations', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, bookOperations: vi.fn(original.bookOperations) };
});

afterEach(() => {
  vi.resetAllMocks();
});

/** Makes the servers book a repeated payment a second time, under new ids. */
function breakDeduplication() {
  const bookOnce = bookOperations.getMockImplementation();
  bookOperations.mockImplementation(async (write, operations) => {
    const outcome = await bookOnce(write, operations);
    const payments = operations.filter(({ records }) => records.some(({ type }) => type === 'receipt'));
    const repeated = payments.filter(({ id }) => write.sourceNodeId === null && outcome.resultsById.get(id).isKnown);
    const assignNewId = (item) => ({ ...item, id: randomUUID() });
    await bookOnce(
      write,
      repeated.map((operation) => assignNewId({ ...operation, records: operation.records.map(assignNewId) })),
    );
    return outcome;
  });
}

describe('a run of a few seeds', () => {
  const outcomes = [];
  const listRows = (tableName) => outcomes.flatMap(({ tables }) => tables[tableName]);

  beforeAll(
    () =>
      runSimulation({ firstSeed: 1, seedCount: SEED_COUNT, onSeedPassed: (_seed, outcome) => outcomes.push(outcome) }),
    TIMEOUT_MS,
  );

  it('keeps every invariant under faults', () => {
    expect(outcomes).toHaveLength(SEED_COUNT);
  });

  it('books every record type', () => {
    const expectedTypes = recordSchema.options.map(({ shape }) => shape.type.value);
    const bookedTypes = listRows('operations').flatMap((row) => row.records.map((record) => record.type));

    expect(difference(expectedTypes, bookedTypes)).toEqual([]);
  });

  it('books paid and unpaid guest orders', () => {
    const guestOrders = listRows('orders').filter((row) => row.guest_code !== null);

    expect(new Set(guestOrders.map((row) => row.is_unpaid_guest_order))).toEqual(new Set([true, false]));
  });
});

it('fails and names the seed when deduplication is broken', { timeout: TIMEOUT_MS }, async () => {
  breakDeduplication();

  await expect(runSimulation({ firstSeed: 1, seedCount: 3 })).rejects.toMatchObject({
    message: expect.stringMatching(/^seed \d failed/),
    cause: { message: expect.stringContaining('"every surviving operation exists once" is violated') },
  });
});
