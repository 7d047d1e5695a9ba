import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createFakeProof } from '@/dev/fakes/fakePurchases';
import { startFakeGooglePlay } from '@/test/fakes/startFakeGooglePlay';
import { APPLE_APP, createAppleAuthority } from '@/test/support/appleAuthority';
import { createHttpClient } from '@/test/support/httpClient';
import { createTestFestival } from '@/test/support/testFestival';
import { startTestServer } from '@/test/support/testServer';
import { loadPurchaseVerifiers } from '../process/loadPurchaseVerifiers';
import { createAppleVerifier } from './createAppleVerifier';
import { createGoogleVerifier } from './createGoogleVerifier';
import { pollRefundsJob } from './purchaseJobs';

let apple, google, server, festival, http;

beforeAll(async () => {
  apple = await createAppleAuthority();
  google = await startFakeGooglePlay();
  const appleOptions = { ...APPLE_APP, rootCertificates: [apple.rootCertificate], enableOnlineChecks: false };
  server = await startTestServer({
    purchaseVerifiers: {
      apple: createAppleVerifier(appleOptions),
      google: createGoogleVerifier(google.verifierOptions),
    },
  });
});
afterAll(async () => {
  await server.destroy();
  await google.close();
});
beforeEach(async () => {
  festival = await createTestFestival(server, { isFree: true });
  http = await festival.createHttpClient('admin');
});

const submitToken = (store, token, plan = 'festival_ticket') => http.post('/purchases', { store, plan, token });
const getUnlock = async () => (await http.get('/festivals')).body[0].unlock;

async function unlockWithToken(store, token) {
  const { body } = await submitToken(store, token);
  await http.put(`/festivals/${festival.festivalId}/unlock`, { entitlementId: body.id });
}

describe('Apple', () => {
  const signTransaction = (fields) => apple.signTransaction({ appAccountToken: festival.clubId, ...fields });
  const postNotification = (signedPayload) =>
    createHttpClient(server).post('/stores/apple/notifications', { signedPayload });

  it.each(['Production', 'Sandbox'])('unlocks with a transaction from %s', async (environment) => {
    await unlockWithToken('apple', await signTransaction({ environment }));

    expect(await getUnlock()).toBe('ticket');
  });

  it('counts a transaction once', async () => {
    const token = await signTransaction();

    await Promise.all([submitToken('apple', token), submitToken('apple', token)]);

    expect(await festival.listRows('entitlements')).toHaveLength(1);
  });

  it.each([
    ['that was revoked', { revocationDate: Date.now() }, 'purchaseRevoked'],
    ['of another club', { appAccountToken: randomUUID() }, 'purchaseForeign'],
    ['of no club', { appAccountToken: undefined }, 'purchaseForeign'],
    ['of another app', { bundleId: 'app.other' }, 'purchaseInvalid'],
    ['of another product', { productId: 'coins' }, 'purchaseInvalid'],
    ['from the Xcode environment', { environment: 'Xcode' }, 'purchaseInvalid'],
  ])('refuses a transaction %s', async (_name, fields, code) => {
    expect((await submitToken('apple', await signTransaction(fields))).body).toMatchObject({ code });
  });

  it('refuses a transaction that another authority signed', async () => {
    const token = await (await createAppleAuthority()).signTransaction({ appAccountToken: festival.clubId });

    expect((await submitToken('apple', token)).body).toMatchObject({ code: 'purchaseInvalid' });
  });

  it('ends the unlock on a refund notification', async () => {
    const transactionId = randomUUID();
    await unlockWithToken('apple', await signTransaction({ transactionId }));

    await postNotification(await apple.signRefundNotification(transactionId));

    expect(await festival.listRows('entitlements')).toMatchObject([{ isArchived: true }]);
    expect(await getUnlock()).toBe('none');
  });

  it('refuses a transaction that was signed before its refund', async () => {
    const transactionId = randomUUID();
    await postNotification(await apple.signRefundNotification(transactionId));

    const { body } = await submitToken('apple', await signTransaction({ transactionId }));

    expect(body).toMatchObject({ code: 'purchaseRevoked' });
  });

  it('ignores a refund notification that another authority signed', async () => {
    const transactionId = randomUUID();
    await unlockWithToken('apple', await signTransaction({ transactionId }));

    await postNotification(await (await createAppleAuthority()).signRefundNotification(transactionId));

    expect(await getUnlock()).toBe('ticket');
  });
});

describe('Google', () => {
  const addPurchase = (fields) => google.addPurchase({ obfuscatedExternalAccountId: festival.clubId, ...fields });

  it('unlocks with a purchase token', async () => {
    await unlockWithToken('google', addPurchase());

    expect(await getUnlock()).toBe('ticket');
  });

  it('consumes a granted purchase', async () => {
    const token = addPurchase();

    await submitToken('google', token);

    await expect.poll(() => google.state.purchases.get(token).consumptionState).toBe(1);
  });

  it.each([
    ['that was cancelled', { purchaseState: 1 }, 'purchaseRevoked'],
    ['that is pending', { purchaseState: 2 }, 'purchasePending'],
    ['of another club', { obfuscatedExternalAccountId: randomUUID() }, 'purchaseForeign'],
  ])('refuses a purchase %s', async (_name, fields, code) => {
    expect((await submitToken('google', addPurchase(fields))).body).toMatchObject({ code });
  });

  it('refuses a ticket that is submitted as an annual plan', async () => {
    expect((await submitToken('google', addPurchase(), 'annual_plan')).body).toMatchObject({ code: 'purchaseInvalid' });
  });

  it('reports an outage as an unavailable store', async () => {
    google.state.isDown = true;
    onTestFinished(() => (google.state.isDown = false));

    expect((await submitToken('google', addPurchase())).body).toMatchObject({ code: 'storeUnavailable' });
  });

  it('ends the unlock of a voided purchase', async () => {
    const token = addPurchase();
    await unlockWithToken('google', token);
    google.state.voidedTokens.push(addPurchase(), token);

    await pollRefundsJob.run(server.context, { store: 'google' });

    expect(await festival.listRows('entitlements')).toMatchObject([{ isArchived: true }]);
  });
});

describe('production', () => {
  it.each(['apple', 'google'])('refuses a fake purchase for %s', async (store) => {
    const { token } = createFakeProof('festival_ticket', festival.clubId);

    expect((await submitToken(store, token)).body).toMatchObject({ code: 'purchaseInvalid' });
  });

  it('names an unreadable credentials file', () => {
    const environment = { NODE_KIND: 'cloud', GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json' };

    expect(() => loadPurchaseVerifiers(environment)).toThrow('GOOGLE_SERVICE_ACCOUNT_FILE (missing.json)');
  });
});
