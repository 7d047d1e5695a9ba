import { applyToRegister, INITIAL_REGISTER_STATE, type RegisterState } from '@wimpel/domain/registers/registerState';
import { stampRecords, type Operation } from '@wimpel/domain/sync/operation';
import { filterKeys, readJson, readManyJson, removeKeys, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import { takeBatch } from './takeBatch';

const MIN_CHUNK_SIZE = 50;

/** One stored value. The operation and the receipt number that it used are therefore written atomically. */
interface LogEntry {
  operation: Operation;
  /** The register's state after the operation. */
  register: RegisterState;
  /** Identifies the user action, such as one cart, so that repeating it after a crash books nothing. */
  actionId: string | null;
}

/** The operations of one register. Acknowledged ones are packed into chunks that `load` does not read. */
export class OperationLog {
  private entries: LogEntry[] = [];
  /** The last sequence number of each chunk, ascending. */
  private chunkEnds: number[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly registerId: string,
  ) {}

  async load(allKeys: readonly string[]): Promise<void> {
    const chunkPrefix = `${this.keyPrefix}chunk/`;
    this.chunkEnds = filterKeys(allKeys, chunkPrefix)
      .map((key) => Number(key.slice(chunkPrefix.length)))
      .sort((left, right) => left - right);
    const entries = await readManyJson<LogEntry>(this.storage, filterKeys(allKeys, `${this.keyPrefix}entry/`));
    this.entries = entries.sort((left, right) => left.operation.sequence - right.operation.sequence);
  }

  get lastSequence(): number {
    return this.entries.at(-1)?.operation.sequence ?? 0;
  }

  get registerState(): RegisterState {
    return this.entries.at(-1)?.register ?? INITIAL_REGISTER_STATE;
  }

  hasAction(actionId: string): boolean {
    return this.entries.some((entry) => entry.actionId === actionId);
  }

  /** Resolves once the operation is stored. After a failure, the next operation reuses its key and numbers. */
  async append(operation: Operation, actionId: string | null): Promise<void> {
    const register = stampRecords(operation, this.registerId, null).reduce(applyToRegister, this.registerState);
    const entry: LogEntry = { operation, register, actionId };
    const key = this.getEntryKey(operation.sequence);
    try {
      await writeJson(this.storage, key, entry);
    } catch (error) {
      // iOS keeps a rejected write in memory and could persist it later. Even a rejected removal discards it.
      await Promise.allSettled([this.storage.removeItem(key)]);
      throw error;
    }
    this.entries.push(entry);
  }

  /** Returns the operations after `sequence` that are not packed. */
  listUnpackedAfter(sequence: number): Operation[] {
    return this.entries.map((entry) => entry.operation).filter((operation) => operation.sequence > sequence);
  }

  /** Returns consecutive operations, starting after `sequence`: the rest of its chunk, or all unpacked ones. */
  async readAfter(sequence: number): Promise<Operation[]> {
    const unpacked = this.listUnpackedAfter(sequence);
    const chunkEnd = this.chunkEnds.find((end) => end > sequence);
    if (chunkEnd === undefined) return unpacked;
    const chunk = await readJson<Operation[]>(this.storage, this.getChunkKey(chunkEnd));
    return (chunk ?? []).filter((operation) => operation.sequence > sequence);
  }

  /** Packs the entries before `sequence`. The entry at `sequence` stays, so the newest register state does too. */
  async packBefore(sequence: number): Promise<void> {
    const packable = this.listUnpackedAfter(this.chunkEnds.at(-1) ?? 0).filter(
      (operation) => operation.sequence < sequence,
    );
    if (packable.length < MIN_CHUNK_SIZE) return;

    const chunk = takeBatch(packable);
    const chunkEnd = Math.max(...chunk.map((operation) => operation.sequence));
    await writeJson(this.storage, this.getChunkKey(chunkEnd), chunk);
    this.chunkEnds.push(chunkEnd);

    const packedKeys = this.entries
      .filter((entry) => entry.operation.sequence <= chunkEnd)
      .map((entry) => this.getEntryKey(entry.operation.sequence));
    this.entries = this.entries.filter((entry) => entry.operation.sequence > chunkEnd);
    await removeKeys(this.storage, packedKeys);
    await this.packBefore(sequence);
  }

  private getEntryKey(sequence: number): string {
    return `${this.keyPrefix}entry/${sequence}`;
  }

  private getChunkKey(chunkEnd: number): string {
    return `${this.keyPrefix}chunk/${chunkEnd}`;
  }
}
