import { generateKeyPairSync, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { jwtVerify } from 'jose';

const PACKAGE_NAME = 'app.wimpel';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const sendError = (reply, code, message) => reply.status(code).send({ error: { code, message } });

/** Google's token endpoint and the purchase routes of the Play Developer API, as documented, on loopback. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const state = { purchases: new Map(), voidedTokens: [], isDown: false };
  const app = fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4000 } });
  await app.register(formBody);

  app.addHook('onRequest', async ({ url, headers }, reply) => {
    if (url === '/token') return;
    if (state.isDown) return sendError(reply, 503, 'The service is currently unavailable.');
    if (headers.authorization !== `Bearer ${accessToken}`) return sendError(reply, 401, 'Invalid Credentials');
  });
  app.post('/token', async ({ body }, reply) => {
    const { payload } = await jwtVerify(body.assertion, publicKey);
    if (payload.scope !== SCOPE) return reply.status(400).send({ error: 'invalid_scope' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });
  app.get(`${PURCHASES_PATH}/products/:productId/tokens/:token`, async ({ params }, reply) => {
    const purchase = state.purchases.get(params.token);
    return purchase?.productId === params.productId ? purchase : sendError(reply, 400, 'Invalid Value');
  });
  app.post(`${PURCHASES_PATH}/products/:productId/tokens/:action`, async ({ params }, reply) => {
    const [token, method] = params.action.split(':');
    if (method !== 'consume') return sendError(reply, 404, 'Not Found');
    Object.assign(state.purchases.get(token), { consumptionState: 1, acknowledgementState: 1 });
    return reply.status(204).send();
  });
  // One entry per page, so that every test with two refunds also pages.
  app.get(`${PURCHASES_PATH}/voidedpurchases`, async ({ query }) => {
    const index = Number(query.token ?? 0);
    if (index >= state.voidedTokens.length) return {};
    return {
      voidedPurchases: [{ kind: 'androidpublisher#voidedPurchase', purchaseToken: state.voidedTokens[index] }],
      tokenPagination: { nextPageToken: String(index + 1) },
    };
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    close: () => app.close(),
    verifierOptions: {
      packageName: PACKAGE_NAME,
      clientEmail: 'wimpel@project.example',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      fetchImplementation(url, { method, headers, body }) {
        const { pathname, search } = new URL(url);
        return fetch(origin + pathname + search, { method, headers, body });
      },
    },
    /** Returns the purchase token. */
    addPurchase(fields) {
      const token = randomUUID();
      state.purchases.set(token, {
        kind: 'androidpublisher#productPurchase',
        productId: 'festival_ticket',
        purchaseTimeMillis: String(Date.now()),
        purchaseState: 0,
        consumptionState: 0,
        acknowledgementState: 0,
        ...fields,
      });
      return token;
    },
  };
}
