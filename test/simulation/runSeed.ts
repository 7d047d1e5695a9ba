import { HOUR_MS, SECOND_MS } from '@wimpel/domain/common/time';
import { hasPermission } from '@wimpel/domain/accounts/permissions';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { releaseHeldOrders } from '@wimpel/server/plans/releaseHeldOrders';
import { partition } from 'es-toolkit';
import { backUpDatabase, restoreDatabase } from '../support/databaseBackup';
import { replicateAll } from '../support/pairedNodes';
import { CASH_ACTIONS, CASH_INVARIANTS } from './cashActions';
import { GUEST_ACTIONS, GUEST_INVARIANTS } from './guests';
import { INVARIANTS } from './invariants';
import { PRINTING_ACTIONS, PRINTING_INVARIANTS } from './printing';
import { Random } from './Random';
import { recoverSigning } from './signing';
import { SimulatedDevice } from './SimulatedDevice';
import { ignoreFault } from './SimulatedFault';
import { SimulatedNetwork } from './SimulatedNetwork';
import { STOCK_ACTIONS, STOCK_INVARIANTS } from './stockActions';
import { SYSTEM_ACTIONS } from './systemActions';
import { USER_ACTIONS } from './userActions';

const STEP_COUNT = 160;
const FAULT_PERCENT = 12;
const DEVICE_ROLES = ['waiter', 'waiter', 'waiter', 'waiter', 'counter', 'cashier', 'cashier', 'admin'];

/** A run spans more than an hour, so access tokens expire during it. */
const MAX_STEP_DURATION_MS = 60 * SECOND_MS;

const ALL_ACTIONS = {
  ...USER_ACTIONS,
  ...CASH_ACTIONS,
  ...STOCK_ACTIONS,
  ...PRINTING_ACTIONS,
  ...GUEST_ACTIONS,
  ...SYSTEM_ACTIONS,
};
const ALL_INVARIANTS = {
  ...INVARIANTS,
  ...CASH_INVARIANTS,
  ...STOCK_INVARIANTS,
  ...PRINTING_INVARIANTS,
  ...GUEST_INVARIANTS,
};
const WEIGHTED_ACTIONS = Object.values(ALL_ACTIONS).flatMap((action) => Array(action.weight).fill(action));

async function createWorld(setup, seed) {
  const { cloud, onSite, clock } = setup;
  const nodes = [cloud, onSite];
  const random = new Random(seed);
  const network = new SimulatedNetwork(nodes, random);
  const backups = new Map(nodes.map((node) => [node, [node.initialBackup]]));
  const replicationContext = { ...onSite.context, fetchCloud: network.createFetch(onSite.url) };
  const world = { ...setup, nodes, random, network, backups, replicationContext, disks: [] };

  clock.elapsedMs = 0;
  for (const node of nodes) node.clock.skewMs = 0;
  await Promise.all(nodes.map((node) => restoreDatabase(node, node.initialBackup)));
  world.devices = DEVICE_ROLES.map((role, index) => new SimulatedDevice(world, `device-${index}`, role));
  for (const device of world.devices) await device.install(random.drawItem(nodes));
  network.faultPercent = FAULT_PERCENT;
  return world;
}

async function runStep(world) {
  const { random, devices, nodes, clock } = world;
  clock.elapsedMs += random.drawInt(1, MAX_STEP_DURATION_MS);
  const { permission, run } = random.drawItem(WEIGHTED_ACTIONS);
  const device = random.drawItem(devices.filter(({ role }) => !permission || hasPermission([role], permission)));
  try {
    await (permission ? run(device, random) : run(world, device, random.drawItem(nodes)));
  } catch (error) {
    ignoreFault(error);
  }
  if (device.disk.hasCrashed) await device.restart();
}

/** Ends all faults, lets everything synchronize, and returns what the invariants examine. */
async function recover({ cloud, onSite, devices, disks, network, replicationContext, clock, festival }) {
  await network.removeFaults();
  for (const { disk } of devices) disk.clearCrash();

  const survivingIds = new Set(devices.flatMap(({ disk }) => [...disk.persistedOperations.keys()]));
  for (const { context } of [cloud, onSite]) {
    for (const { id } of await context.db.selectFrom('operations').select('id').execute()) survivingIds.add(id);
  }
  const persistedOperations = disks.flatMap((disk) => [...disk.persistedOperations.values()]);
  const [survivingOperations, lostOperations] = partition(persistedOperations, ({ id }) => survivingIds.has(id));

  for (const device of devices) {
    await device.sync();
    // The pull can reveal that a restored node lacks operations, which the next poll sends.
    if (device.view.queue.length > 0) await device.sync();
  }
  await replicateAll(replicationContext);
  await runFestivalWrite(cloud.context, festival, releaseHeldOrders);
  await recoverSigning(replicationContext, festival);
  for (const device of devices) await device.sync();

  const [tables, onSiteTables] = await Promise.all([backUpDatabase(cloud), backUpDatabase(onSite)]);
  // Later than any skewed node clock, so that an order which has expired on one device is compared on none.
  const nowMs = clock.now() + HOUR_MS / 2;
  return {
    tables,
    onSiteTables,
    devices,
    survivingOperations,
    lostOperations,
    nowMs,
    serverErrors: network.serverErrors,
  };
}

/** Runs one festival evening with faults. Throws if an invariant is violated, and returns the outcome. */
export async function runSeed(setup, seed) {
  const world = await createWorld(setup, seed);
  for (let step = 0; step < STEP_COUNT; step += 1) await runStep(world);
  const outcome = await recover(world);

  for (const [name, checkInvariant] of Object.entries(ALL_INVARIANTS)) {
    try {
      checkInvariant(outcome);
    } catch (cause) {
      throw new Error(`invariant "${name}" is violated: ${cause.message}`);
    }
  }
  return outcome;
}
