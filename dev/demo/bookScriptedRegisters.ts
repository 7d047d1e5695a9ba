import { admitOperations, type AdmittedOperation } from '@wimpel/domain/sync/admitOperations';
import { sortRecords } from '@wimpel/domain/sync/records';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { bookOperations } from '@wimpel/server/sync/bookOperations';
import { chunk } from 'es-toolkit';
import type { ScriptedRegister } from './ScriptedRegister';

const BATCH_SIZE = 500;

/** Admits each operation as if it had arrived at the moment at which it was written. */
function admitRegister(register: ScriptedRegister): AdmittedOperation[] {
  const { festival, userIds } = register.seeded;
  const { operations, ...envelope } = register.takePush();
  const grants = [{ festivalId: festival.id, role: register.role, isArchived: false }];
  return operations.flatMap((operation) =>
    admitOperations(
      { ...envelope, operations: [operation] },
      { festival, uploadedBy: userIds[register.role], getGrants: () => grants, nowMs: Date.parse(operation.createdAt) },
    ),
  );
}

/** Books what the registers of one festival have written, through the code that handles a push. */
export async function bookScriptedRegisters(
  context: ServerContext,
  registers: [ScriptedRegister, ...ScriptedRegister[]],
): Promise<void> {
  const operations = sortRecords(registers.flatMap(admitRegister));
  const refusal = operations.find((operation) => operation.refusal)?.refusal;
  if (refusal) throw new Error(`scripted operation was refused: ${refusal.message}`);

  for (const batch of chunk(operations, BATCH_SIZE)) {
    await runFestivalWrite(context, registers[0].seeded, (write) => bookOperations(write, batch));
  }
}
