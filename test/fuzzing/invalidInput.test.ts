import { generateKeyPairSync, randomUUID } from 'node:crypto';
import path from 'node:path';
import { operationSchema } from '@wimpel/domain/sync/operation';
import { recordSchema } from '@wimpel/domain/sync/records';
import { HttpError } from '@wimpel/server/http/HttpError';
import { signNodeToken } from '@wimpel/server/nodes/nodeTokens';
import { encodePublicKey } from '@wimpel/server/nodes/publicKeys';
import { createAppleVerifier } from '@wimpel/server/plans/createAppleVerifier';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { Random } from '../simulation/Random';
import { APPLE_APP, createAppleAuthority } from '../support/appleAuthority';
import { backUpDatabase, restoreDatabase } from '../support/databaseBackup';
import { startServerWithRoutes } from '../support/startServerWithRoutes';
import { createFuzzedClub } from './createFuzzedClub';
import { drawMutations } from './drawMutations';
import { InputGenerator } from './InputGenerator';
import { buildRequest, generateRouteInput, getInputSchema } from './routeInputs';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const MUTATION_COUNTS = { acceptedCount: Number(process.env.FUZZ_COUNT ?? 15), refusedCount: 10 };

const { rootCertificate } = await createAppleAuthority();
const offlineVerifier = createAppleVerifier({
  ...APPLE_APP,
  rootCertificates: [rootCertificate],
  enableOnlineChecks: false,
});

// The server may connect to no host, whatever a generated input names.
const { server, routes } = await startServerWithRoutes({
  // The page's template, which exists without a build.
  guestPageDirectory: path.resolve('guest/public'),
  purchaseVerifiers: { apple: offlineVerifier, google: offlineVerifier },
  resolveAllowedAddress: (host) => Promise.reject(new HttpError('addressNotAllowed', `host ${host} is not allowed`)),
});
server.clock.setTime('2027-07-10T10:00:00.000Z');
const club = await createFuzzedClub(server);
const backup = await backUpDatabase(server);

beforeEach(() => restoreDatabase(server, backup));

afterAll(() => server.destroy());

async function pairNode({ clubId, runWrite }) {
  const node = { id: randomUUID(), ...generateKeyPairSync('ed25519') };
  const pairing = { type: 'nodePairing', id: node.id, festivalId: null, isArchived: false };
  await runWrite((write) => saveSetting(write, { ...pairing, publicKey: encodePublicKey(node.publicKey) }));
  return signNodeToken(node, { clubId, nodeId: server.context.node.id });
}

/** Sends each mutation from another loopback address, so that no rate limit answers instead of the route. */
async function listUnexpectedStatuses(route, mutations, token) {
  const statuses = [];
  for (const [index, { description, input, isValid, isInUrl }] of mutations.entries()) {
    const remoteAddress = `127.0.0.${1 + (index % 250)}`;
    const { statusCode } = await server.app.inject({ ...buildRequest(route, input, token), remoteAddress });
    // A URL turns every value into text, which can make an invalid one valid.
    const mayBeAccepted = isValid || isInUrl;
    if (statusCode >= 500 || (statusCode < 400 && !mayBeAccepted)) statuses.push(`${statusCode} for ${description}`);
  }
  return statuses;
}

it.each(Object.entries(routes))('%s answers invalid input without a server error', async (_name, route) => {
  const token = route.url === '/nodes/exchange' ? await pairNode(club) : club.accessToken;
  const random = new Random(SEED);
  const generator = new InputGenerator(random, club);
  const schema = getInputSchema(route);
  const generateInput = () => generateRouteInput(generator, route, schema);

  const mutations = drawMutations({ ...MUTATION_COUNTS, random, schema, generateInput });

  expect(await listUnexpectedStatuses(route, mutations, token)).toEqual([]);
});

// The push route's schema describes only the envelope.
it.each(recordSchema.options.map((schema) => [schema.shape.type.value, schema]))(
  'a push answers an invalid %s without a server error',
  async (_type, schema) => {
    const { festivalId, accessToken } = club;
    const random = new Random(SEED);
    const generator = new InputGenerator(random, club);
    const stampSchema = operationSchema.omit({ records: true });
    const generateInput = () => ({
      ...generator.generateValue(stampSchema),
      records: [generator.generateValue(schema)],
    });

    const mutations = drawMutations({ ...MUTATION_COUNTS, random, schema: operationSchema, generateInput }).map(
      ({ input, ...mutation }) => ({
        ...mutation,
        input: { body: { festivalId, registerId: random.drawId(), deviceId: random.drawId(), operations: [input] } },
      }),
    );

    expect(await listUnexpectedStatuses(routes['POST /sync/push'], mutations, accessToken)).toEqual([]);
  },
);
