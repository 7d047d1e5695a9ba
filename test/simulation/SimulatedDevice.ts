import { issueTokens } from '@wimpel/server/accounts/signIn';
import { createMemoryStorage } from '../support/memoryStorage';
import { createCoreAdapters, TestDevice } from '../support/TestDevice';
import { SimulatedDisk } from './SimulatedDisk';

/** A test device whose network, storage, clock and ids come from the simulation. */
export class SimulatedDevice extends TestDevice {
  clockSkewMs = 0;

  constructor(world, name, role) {
    super(createCoreAdapters(world.cloud));
    Object.assign(this, { world, name, role });
    this.adapters.clock = { now: () => world.clock.now() + this.clockSkewMs };
    this.adapters.createId = () => world.random.drawId();
  }

  /** Erases the storage, keeps the keychain, and signs in on `node` over a working network. */
  async install(node) {
    const { network, festival, disks } = this.world;
    this.disk = new SimulatedDisk();
    disks.push(this.disk);
    this.adapters.storage = createMemoryStorage(this.disk);
    this.adapters.fetch = (url, init) => network.deliverRequest(url, init);

    const tokens = await issueTokens(node.context, { clubId: festival.clubId, userId: festival.userIds[this.role] });
    await this.signIn(tokens, festival.festivalId);
    await this.sync();
    this.adapters.fetch = network.createFetch(this.name);
  }

  restart() {
    this.disk.clearCrash();
    return super.restart();
  }
}
