import type { Clock } from '@wimpel/domain/common/time';
import { uniqBy } from 'es-toolkit';
import type { CoreAdapters } from '@/types/adapters';
import { deleteExpiredFestivals } from './deleteExpiredFestivals';
import { Register } from './Register';
import { parseRegisterKey, type FestivalIdentity } from './storageKeys';

/** All registers on this device, of every club and festival. */
export class RegisterDirectory {
  private registers: Register[] = [];

  constructor(
    private readonly adapters: Pick<CoreAdapters, 'storage' | 'createId'>,
    private readonly clock: Clock,
    readonly deviceId: string,
  ) {}

  async load(): Promise<void> {
    const { storage } = this.adapters;
    const allKeys = await storage.getAllKeys();
    const identities = uniqBy(
      allKeys.flatMap((key) => parseRegisterKey(key) ?? []),
      (identity) => identity.registerId,
    );
    const registers = identities.map((identity) => new Register(identity, storage, this.clock));
    await Promise.all(registers.map((register) => register.load(allKeys)));
    this.registers = await deleteExpiredFestivals(storage, allKeys, registers, this.clock.now());
  }

  listClubRegisters(clubId: string): Register[] {
    return this.registers.filter(({ identity }) => identity.clubId === clubId);
  }

  listFestivalRegisters({ clubId, festivalId }: FestivalIdentity): Register[] {
    return this.listClubRegisters(clubId).filter(({ identity }) => identity.festivalId === festivalId);
  }

  /** Returns the register that this installation writes to, and creates it if there is none. */
  getActiveRegister({ clubId, festivalId }: FestivalIdentity): Register {
    const { deviceId, adapters, clock } = this;
    const existing = this.listFestivalRegisters({ clubId, festivalId }).find(
      ({ identity, status }) => identity.deviceId === deviceId && !status.isRetired,
    );
    if (existing) return existing;

    const register = new Register(
      { clubId, festivalId, deviceId, registerId: adapters.createId() },
      adapters.storage,
      clock,
    );
    this.registers.push(register);
    return register;
  }
}
