import { Mutex } from 'async-mutex';
import type { ApiClient } from '@/services/api/ApiClient';
import { isApiError } from '@/services/api/errors';
import { pushOperations } from '@/services/api/syncApi';
import type { Register } from './Register';
import type { RegisterDirectory } from './RegisterDirectory';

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
        // A node's acknowledgement says nothing about a retired register, so verifying means uploading it again.
        if (register.isUploaded && register.status.isRetired) await register.retire();
        try {
          await this.uploadRegister(register, onProgress);
        } catch (error) {
          // The user is no member of this register's festival. Its queue waits for someone who is.
          if (!isApiError(error, 'forbidden', 'notFound')) throw error;
        }
      }
    });
  }

  private async uploadRegister(register: Register, onProgress?: () => void): Promise<void> {
    const { festivalId, registerId, deviceId } = register.identity;
    let operations = await register.readNextBatch();
    do {
      const response = await pushOperations(this.api, { festivalId, registerId, deviceId, operations });
      await register.applyPushResponse(operations, response);
      onProgress?.();
      operations = await register.readNextBatch();
    } while (operations.length > 0);
    await register.log.packBefore(register.status.acknowledgedSequence);
  }
}
