import { toTimestamp, type Clock } from '@wimpel/domain/common/time';
import type { Operation } from '@wimpel/domain/sync/operation';
import type { Acknowledgement, PushResponse } from '@wimpel/domain/sync/protocol';
import { filterKeys, readJson, readManyJson, removeKeys, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import type { RefusedOperation } from '@/types/festivalView';
import { OperationLog } from './OperationLog';
import { getRegisterKeyPrefix, type RegisterIdentity } from './storageKeys';
import { takeBatch } from './takeBatch';

/** Losing it is harmless: the register is uploaded again, and the node knows every operation. */
interface UploadStatus {
  acknowledgedSequence: number;
  acknowledgedAt: string | null;
  /** The register takes no more operations, because a cloned device writes to it too. */
  isRetired: boolean;
}

/** One register of this device: its operations, and how far a node has acknowledged them. */
export class Register {
  readonly log: OperationLog;
  status: UploadStatus = { acknowledgedSequence: 0, acknowledgedAt: null, isRetired: false };
  refusals: RefusedOperation[] = [];
  private readonly keyPrefix: string;

  constructor(
    readonly identity: RegisterIdentity,
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.keyPrefix = getRegisterKeyPrefix(identity);
    this.log = new OperationLog(storage, this.keyPrefix, identity.registerId);
  }

  async load(allKeys: readonly string[]): Promise<void> {
    await this.log.load(allKeys);
    this.status = (await readJson<UploadStatus>(this.storage, `${this.keyPrefix}status`)) ?? this.status;
    this.refusals = await readManyJson(this.storage, filterKeys(allKeys, `${this.keyPrefix}refusal/`));
  }

  get isUploaded(): boolean {
    return this.status.acknowledgedSequence >= this.log.lastSequence;
  }

  listQueue(): Operation[] {
    return this.log.listUnpackedAfter(this.status.acknowledgedSequence);
  }

  async readNextBatch(): Promise<Operation[]> {
    return takeBatch(await this.log.readAfter(this.status.acknowledgedSequence));
  }

  async applyPushResponse(batch: Operation[], { acknowledged, results }: PushResponse): Promise<void> {
    for (const operation of batch) {
      const refusal = results.find((result) => result.operationId === operation.id)?.refusal;
      await this.dismissRefusal(operation.id);
      if (refusal) await this.saveRefusal({ operation, refusal });
    }

    if (this.status.isRetired) {
      // The node's acknowledgement may count the clone's operations, so only the results prove an upload.
      await this.setAcknowledgedSequence(batch.at(-1)?.sequence ?? this.status.acknowledgedSequence);
    } else if (results.some((result) => result.flags.includes('duplicateSequence'))) {
      await this.retire();
    } else {
      await this.applyAcknowledgement(acknowledged);
    }
  }

  /** Follows the node, also backwards after a failover or restore. A foreign operation means a clone. */
  async applyAcknowledgement({ sequence, operationId }: Acknowledgement): Promise<void> {
    if (this.status.isRetired) return;
    const [operation] = sequence > 0 ? await this.log.readAfter(sequence - 1) : [];
    if ((operation?.id ?? null) === operationId) await this.setAcknowledgedSequence(sequence);
    else await this.retire();
  }

  /** Stops writing to this register and uploads it again from its first operation. */
  retire(): Promise<void> {
    return this.saveStatus({ acknowledgedSequence: 0, acknowledgedAt: null, isRetired: true });
  }

  async hideRefusal(operationId: string): Promise<void> {
    const refused = this.refusals.find(({ operation }) => operation.id === operationId);
    if (refused) await this.saveRefusal({ ...refused, isHidden: true });
  }

  async dismissRefusal(operationId: string): Promise<void> {
    if (!this.refusals.some(({ operation }) => operation.id === operationId)) return;
    await this.storage.removeItem(`${this.keyPrefix}refusal/${operationId}`);
    this.refusals = this.refusals.filter(({ operation }) => operation.id !== operationId);
  }

  /** The status goes last and marks the register as retired, so that a half-deleted one is never continued. */
  async delete(allKeys: readonly string[]): Promise<void> {
    const statusKey = `${this.keyPrefix}status`;
    await this.saveStatus({ ...this.status, isRetired: true });
    await removeKeys(
      this.storage,
      filterKeys(allKeys, this.keyPrefix).filter((key) => key !== statusKey),
    );
    await this.storage.removeItem(statusKey);
  }

  private async saveRefusal(refused: RefusedOperation): Promise<void> {
    await writeJson(this.storage, `${this.keyPrefix}refusal/${refused.operation.id}`, refused);
    this.refusals = [...this.refusals.filter(({ operation }) => operation.id !== refused.operation.id), refused];
  }

  private async setAcknowledgedSequence(acknowledgedSequence: number): Promise<void> {
    if (acknowledgedSequence === this.status.acknowledgedSequence) return;
    await this.saveStatus({ ...this.status, acknowledgedSequence, acknowledgedAt: toTimestamp(this.clock.now()) });
  }

  /** Updates memory first, so that the queue drains even while the storage is full. */
  private async saveStatus(status: UploadStatus): Promise<void> {
    this.status = status;
    await writeJson(this.storage, `${this.keyPrefix}status`, status);
  }
}
