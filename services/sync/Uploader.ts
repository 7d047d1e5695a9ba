import type { Operation } from '@wimpel/domain/sync/operation';
import type { PushResponse } from '@wimpel/domain/sync/protocol';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '@/services/api/ApiClient';
import { isApiError } from '@/services/api/errors';
import { pushOperations } from '@/services/api/syncApi';
import type { Register } from './Register';
import type { RegisterDirectory } from './RegisterDirectory';
import { takeBatch } from './takeBatch';

export interface UploadOptions {
  /** Also asks the node what it holds of registers that seem uploaded, because it may be another or a restored one. */
  verifiesUploaded?: boolean;
  onProgress?: () => void;
}

/** Pushes the queues of a club's registers. Foreground and background sync share it. */
export class Uploader {
  private readonly mutex = new Mutex();

  constructor(
    private readonly api: ApiClient,
    private readonly registers: RegisterDirectory,
  ) {}

  uploadClub(clubId: string, { verifiesUploaded = false, onProgress }: UploadOptions = {}): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const register of this.registers.listClubRegisters(clubId)) {
        const needsVerification = verifiesUploaded && register.log.lastSequence > 0;
        if (register.isUploaded && !needsVerification) continue;

        try {
          if (needsVerification && register.status.isRetired) await this.resendRetiredRegister(register);
          await this.uploadRegister(register, onProgress);
        } catch (error) {
          // The user is no member of this register's festival. Its queue waits for someone who is.
          if (!isApiError(error, 'forbidden', 'notFound')) throw error;
        }
      }
    });
  }

  private pushBatch({ identity }: Register, operations: Operation[]): Promise<PushResponse> {
    const { festivalId, registerId, deviceId } = identity;
    return pushOperations(this.api, { festivalId, registerId, deviceId, operations });
  }

  /**
   * A node's acknowledgement may count a clone's operations, so verifying a retired register means sending it
   * again. Its status stays as it is: back in the queue, its old orders would show as unpaid.
   */
  private async resendRetiredRegister(register: Register): Promise<void> {
    let sequence = 0;
    while (sequence < register.status.acknowledgedSequence) {
      const operations = takeBatch(await register.log.readAfter(sequence));
      await this.pushBatch(register, operations);
      sequence = operations.at(-1)?.sequence ?? Infinity;
    }
  }

  private async uploadRegister(register: Register, onProgress?: () => void): Promise<void> {
    let operations = await register.readNextBatch();
    do {
      const response = await this.pushBatch(register, operations);
      await register.applyPushResponse(operations, response);
      onProgress?.();
      operations = await register.readNextBatch();
    } while (operations.length > 0);
    await register.log.packBefore(register.status.acknowledgedSequence);
  }
}
