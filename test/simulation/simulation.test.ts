import { randomUUID } from 'node:crypto';
import { bookOperations } from '@wimpel/server/sync/bookOperations';
import { afterEach, expect, it, vi } from 'vitest';
import { runSimulation } from './runSimulation';

const TIMEOUT_MS = 180_000;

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

it('keeps every invariant under faults', { timeout: TIMEOUT_MS }, async () => {
  const onSeedPassed = vi.fn();

  await runSimulation({ firstSeed: 1, seedCount: 3, onSeedPassed });

  expect(onSeedPassed).toHaveBeenCalledTimes(3);
});

it('fails and names the seed when deduplication is broken', { timeout: TIMEOUT_MS }, async () => {
  breakDeduplication();

  await expect(runSimulation({ firstSeed: 1, seedCount: 3 })).rejects.toMatchObject({
    message: expect.stringMatching(/^seed \d failed/),
    cause: { message: expect.stringContaining('"every surviving operation exists once" is violated') },
  });
});
