import { ApiClient } from '@/services/api/ApiClient';
import { FestivalApi } from '@/services/api/FestivalApi';
import { TokenStore } from '@/services/api/TokenStore';
import { NodeDirectory } from '@/services/nodes/NodeDirectory';
import { NodeSelector } from '@/services/nodes/NodeSelector';
import { SessionService } from '@/services/session/SessionService';
import type { MemberIdentity } from '@/services/sync/buildFestivalView';
import { FestivalReplica } from '@/services/sync/FestivalReplica';
import { FestivalSync } from '@/services/sync/FestivalSync';
import { loadDeviceId } from '@/services/sync/loadDeviceId';
import { NodeClock } from '@/services/sync/NodeClock';
import { RegisterDirectory } from '@/services/sync/RegisterDirectory';
import { SyncScheduler } from '@/services/sync/SyncScheduler';
import { Uploader } from '@/services/sync/Uploader';
import type { CoreAdapters } from '@/types/adapters';

export interface FestivalServices {
  api: FestivalApi;
  replica: FestivalReplica;
  sync: FestivalSync;
  scheduler: SyncScheduler;
}

/** The services of one device, wired together. */
export class Client {
  readonly tokenStore: TokenStore;
  readonly nodes: NodeDirectory;
  readonly nodeSelector: NodeSelector;
  readonly api: ApiClient;
  readonly session: SessionService;
  readonly clock: NodeClock;
  readonly registers: RegisterDirectory;
  readonly uploader: Uploader;

  private constructor(
    readonly adapters: CoreAdapters,
    deviceId: string,
  ) {
    this.tokenStore = new TokenStore(adapters.secureStorage);
    this.nodes = new NodeDirectory(adapters.storage);
    this.nodeSelector = new NodeSelector(adapters, this.nodes);
    this.api = new ApiClient(adapters, this.nodeSelector, this.tokenStore, () =>
      this.session.end({ wasRevoked: true }),
    );
    this.session = new SessionService(adapters.storage, this.tokenStore, this.api);
    this.clock = new NodeClock(adapters.clock, adapters.storage);
    this.registers = new RegisterDirectory(adapters, this.clock, deviceId);
    this.uploader = new Uploader(this.api, this.registers);
  }

  /** Reads storage only, so it works without a server. */
  static async load(adapters: CoreAdapters): Promise<Client> {
    const client = new Client(adapters, await loadDeviceId(adapters));
    await Promise.all([client.session.load(), client.clock.load(), client.nodes.load()]);
    await client.registers.load();
    return client;
  }

  async openFestival(identity: MemberIdentity): Promise<FestivalServices> {
    const replica = new FestivalReplica(identity, this.registers, this.adapters, this.clock);
    await replica.load();
    const sync = new FestivalSync(replica, this);
    return {
      api: new FestivalApi(this.api, identity.festivalId),
      replica,
      sync,
      scheduler: new SyncScheduler(replica, sync, this),
    };
  }

  /** Uploads the queues of the signed-in club, whether or not a festival is open. */
  async uploadQueues(): Promise<void> {
    const { account } = this.session.current;
    if (account) await this.uploader.uploadClub(account.clubId);
  }
}
