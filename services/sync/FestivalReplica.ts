import { RuleError } from '@wimpel/domain/common/RuleError';
import { toTimestamp, type Clock } from '@wimpel/domain/common/time';
import { assertOrderCanStartFestival } from '@wimpel/domain/fiscal/fiscalMode';
import type { Setting } from '@wimpel/domain/settings/setting';
import { stampRecords } from '@wimpel/domain/sync/operation';
import { groupIntoBundles, type StampedRecord } from '@wimpel/domain/sync/records';
import { Mutex } from 'async-mutex';
import { ChangeNotifier } from '@/services/ChangeNotifier';
import type { CoreAdapters } from '@/types/adapters';
import type { BuildRecords, ConnectionStatus, FestivalView } from '@/types/festivalView';
import { getRemainingOrderCount } from '@/utils/planSelectors';
import { getClub, getFestival } from '@/utils/settingSelectors';
import { buildFestivalView, listOwnGrants, type MemberIdentity } from './buildFestivalView';
import { createOperation } from './createOperation';
import { FestivalCache } from './FestivalCache';
import type { RegisterDirectory } from './RegisterDirectory';
import { getCacheKeyPrefix } from './storageKeys';

/** The device's copy of one festival. It reads and writes storage only, so no sale waits for the network. */
export class FestivalReplica extends ChangeNotifier {
  readonly cache: FestivalCache;
  connection: ConnectionStatus = 'connecting';
  view: FestivalView;
  private readonly commitMutex = new Mutex();

  constructor(
    readonly identity: MemberIdentity,
    readonly registers: RegisterDirectory,
    private readonly adapters: Pick<CoreAdapters, 'storage' | 'createId'>,
    private readonly clock: Clock,
  ) {
    super();
    this.cache = new FestivalCache(adapters.storage, getCacheKeyPrefix(identity));
    this.view = buildFestivalView(this);
  }

  async load(): Promise<void> {
    await this.cache.load();
    this.applyOwnOperations();
    this.updateView();
  }

  /** Stores one operation and returns its records. Returns none if `actionId` was committed before. */
  commit(buildRecords: BuildRecords, actionId: string | null = null): Promise<StampedRecord[]> {
    return this.commitMutex.runExclusive(async () => {
      if (actionId && this.hasAction(actionId)) return [];
      const { createId } = this.adapters;
      const { userId } = this.identity;
      const { log } = this.registers.getActiveRegister(this.identity);
      const view = buildFestivalView(this, this.view);
      const festival = getFestival(view.settings);
      const createdAt = toTimestamp(this.clock.now());

      const records = buildRecords({ ...view, createId, createdAt });
      if (records.length === 0) return [];
      const hasOrder = records.some(({ type }) => type === 'order');
      if (hasOrder && getRemainingOrderCount(view, Date.parse(createdAt)) === 0) {
        throw new RuleError('freeLimitReached', `festival ${festival.id} has no free order left at ${createdAt}`);
      }
      assertOrderCanStartFestival(records, festival, getClub(view.settings));
      const operation = createOperation(
        {
          id: createId(),
          sequence: log.lastSequence + 1,
          authorId: userId,
          createdAt,
          knownRoles: view.roles,
          knownFestivalUpdatedAt: festival.updatedAt,
          records,
        },
        { festival, authorGrants: listOwnGrants(view.settings, userId) },
      );
      await log.append(operation, actionId);

      const stampedRecords = stampRecords(operation, view.registerId, null);
      this.cache.orders.merge(groupIntoBundles(stampedRecords));
      this.updateView();
      return stampedRecords;
    });
  }

  hasAction(actionId: string): boolean {
    return this.registers.listFestivalRegisters(this.identity).some((register) => register.log.hasAction(actionId));
  }

  listQueuedRecords(): StampedRecord[] {
    return this.registers
      .listFestivalRegisters(this.identity)
      .flatMap((register) =>
        register.listQueue().flatMap((operation) => stampRecords(operation, register.identity.registerId, null)),
      );
  }

  /** Makes the cached orders include the queued operations and exclude the refused ones. */
  applyOwnOperations(): void {
    const refusals = this.registers.listFestivalRegisters(this.identity).flatMap((register) => register.refusals);
    this.cache.orders.merge(groupIntoBundles(this.listQueuedRecords()));
    this.cache.orders.removeOperations(new Set(refusals.map(({ operation }) => operation.id)));
  }

  /** Shows settings at once that the next pull would bring anyway, such as the response to an edit. */
  mergeSettings(settings: Setting[]): void {
    this.cache.settings.merge(settings);
    this.updateView();
  }

  async dismissRefusal(operationId: string): Promise<void> {
    for (const register of this.registers.listFestivalRegisters(this.identity)) await register.hideRefusal(operationId);
    this.updateView();
  }

  setConnection(connection: ConnectionStatus): void {
    this.connection = connection;
    this.updateView();
  }

  updateView(): void {
    this.view = buildFestivalView(this, this.view);
    this.notifyListeners();
  }
}
