import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { FakeServer } from '../fakes/FakeServer';
import { createHttpClient } from '../support/httpClient';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { createCoreAdapters } from '../support/TestDevice';
import { startTestServer } from '../support/testServer';

describe.each([
  ['real server', startTestServer],
  ['fake server', () => new FakeServer()],
])('%s', (_name, startServer) => {
  let server, anonymous, club;

  beforeAll(async () => {
    server = await startServer();
    anonymous = createHttpClient(server);
  });
  afterAll(() => server.destroy?.());
  beforeEach(async () => {
    club = await setUpClubByApi(server);
  });

  const takeOrder = () => club.register.takeOrder(Date.now(), 7, [[1, 'Beer']]);
  const push = (request = club.register.takePush()) => club.http.post('/sync/push', request);
  const pull = (query = '') => club.http.get(`/sync/pull?festivalId=${club.festivalId}${query}`);

  async function subscribe({ festivalId, tokens }) {
    const events = [];
    await new Promise((resolve) => {
      const connection = createCoreAdapters(server).connectRealtime({
        serverUrl: server.url,
        festivalId,
        getAccessToken: async () => tokens.accessToken,
        onConnectionChange: resolve,
        onEvent: (event) => events.push(event),
      });
      onTestFinished(connection.close);
    });
    return events;
  }

  describe('free tier', () => {
    beforeEach(async () => {
      club = await setUpClubByApi(server, { isFree: true });
      range(50).forEach(takeOrder);
      await push();
      takeOrder();
    });

    const countHeldOrders = async () => (await club.startDevice()).view.orders.filter(({ isHeld }) => isHeld).length;

    it('answers 402 for the 51st order of a day, and holds it', async () => {
      expect(await push()).toMatchObject({ status: 402, body: { acknowledged: { sequence: 51 } } });
      expect(await countHeldOrders()).toBe(1);
    });

    it('releases a held order when the festival is unlocked', async () => {
      await push();

      await club.unlockFestival();

      expect(await countHeldOrders()).toBe(0);
    });
  });

  describe('accounts', () => {
    it('signs in regardless of the letter case and outer spaces of the e-mail address', async () => {
      const { body } = await anonymous.post('/auth/login', {
        ...club.credentials,
        email: ` ${club.credentials.email.toUpperCase()} `,
      });

      expect(body).toEqual({ accessToken: expect.any(String), refreshToken: expect.any(String) });
    });

    it('refuses a wrong password', async () => {
      expect(await anonymous.post('/auth/login', { ...club.credentials, password: 'wrong' })).toMatchObject({
        status: 401,
      });
    });

    it('refuses a second registration of an e-mail address', async () => {
      const response = await anonymous.post('/auth/register', { ...club.credentials, clubName: 'Other club' });

      expect(response).toMatchObject({ status: 409, body: { code: 'emailTaken', field: 'email' } });
    });

    it('names the invalid field of a request', async () => {
      const response = await anonymous.post('/auth/register', {
        email: 'a@club.example',
        password: 'short',
        clubName: 'Club',
      });

      expect(response).toMatchObject({ status: 400, body: { field: 'password' } });
    });

    it('issues a working access token for a refresh token', async () => {
      const { body } = await anonymous.post('/auth/refresh', { refreshToken: club.tokens.refreshToken });

      expect(await createHttpClient(server, body.accessToken).get('/me')).toMatchObject({ status: 200 });
    });

    it('refuses a refresh token in place of an access token', async () => {
      expect(await createHttpClient(server, club.tokens.refreshToken).get('/me')).toMatchObject({ status: 401 });
    });

    it('lists a new festival as planned', async () => {
      expect((await club.http.get('/festivals')).body).toMatchObject([
        { id: club.festivalId, name: 'Sommerfest', status: 'planned' },
      ]);
    });
  });

  describe('push', () => {
    it('acknowledges the last operation', async () => {
      const { order } = takeOrder();

      expect(await push()).toMatchObject({
        status: 200,
        body: { acknowledged: { sequence: 1, operationId: order.operationId } },
      });
    });

    it('answers a repeated push with 409 and books it once', async () => {
      takeOrder();
      const request = club.register.takePush();
      await push(request);

      expect(await push(request)).toMatchObject({ status: 409, body: { acknowledged: { sequence: 1 } } });
      expect((await pull()).body.orders).toMatchObject([{ records: [{ type: 'order' }] }]);
    });

    it('acknowledges only up to a gap in the sequence', async () => {
      range(3).forEach(takeOrder);
      const request = club.register.takePush();
      const [first, second, third] = request.operations;

      expect((await push({ ...request, operations: [first, third] })).body.acknowledged.sequence).toBe(1);
      expect((await push({ ...request, operations: [second] })).body.acknowledged.sequence).toBe(3);
    });

    it('books the operation behind an invalid one', async () => {
      club.register.takeOrder(Date.now(), 1000, [[1, 'Beer']]);
      takeOrder();

      expect((await push()).body).toMatchObject({
        acknowledged: { sequence: 2 },
        results: [
          { refusal: { code: 'invalidInput', message: expect.stringContaining('tableNo') } },
          { refusal: null },
        ],
      });
    });

    it('refuses more than 100 operations', async () => {
      range(101).forEach(takeOrder);

      expect(await push()).toMatchObject({ status: 400, body: { field: 'operations' } });
    });

    it.each([
      ['order:created', () => takeOrder()],
      ['line:delivered', (order) => club.register.deliverOrder(Date.now(), order)],
      ['needed:changed', (order) => club.register.deliverOrder(Date.now(), order)],
      ['order:updated', (order) => club.register.payOrder(Date.now(), order)],
    ])('emits %s', async (eventName, write) => {
      const order = takeOrder();
      await push();
      const events = await subscribe(club);

      write(order);
      await push();

      await expect.poll(() => events.map((event) => event.name)).toContain(eventName);
    });
  });

  describe('pull', () => {
    it('returns all records of an order that changed after the cursor', async () => {
      const order = takeOrder();
      takeOrder();
      await push();
      const { cursor } = (await pull()).body;
      club.register.payOrder(Date.now(), order);
      await push();

      const { orders } = (await pull(`&since=${cursor}`)).body;

      expect(orders.map(({ records }) => records.map((record) => record.type).sort())).toEqual([['order', 'receipt']]);
    });

    it('omits paid and delivered orders from a snapshot', async () => {
      const order = takeOrder();
      club.register.payOrder(Date.now(), order);
      club.register.deliverOrder(Date.now(), order);
      await push();

      expect((await pull()).body.orders).toEqual([]);
    });

    it('answers an unknown cursor with 410', async () => {
      expect(await pull('&since=unknown')).toMatchObject({ status: 410 });
    });
  });

  describe('a second club', () => {
    let otherClub;
    beforeEach(async () => {
      otherClub = await setUpClubByApi(server);
    });

    it('lists only its own festival', async () => {
      expect((await otherClub.http.get('/festivals')).body.map((festival) => festival.id)).toEqual([
        otherClub.festivalId,
      ]);
    });

    it('cannot pull the first club’s festival', async () => {
      expect(await otherClub.http.get(`/sync/pull?festivalId=${club.festivalId}`)).toMatchObject({ status: 404 });
    });

    it('cannot push to the first club’s festival', async () => {
      takeOrder();

      expect(await otherClub.http.post('/sync/push', club.register.takePush())).toMatchObject({ status: 404 });
    });

    it('cannot edit the first club’s menu', async () => {
      const [category] = club.menu.categories;

      expect(
        await otherClub.http.put(`/festivals/${club.festivalId}/categories/${category.id}`, category),
      ).toMatchObject({ status: 404 });
    });

    it('cannot overwrite a category by reusing its id in its own festival', async () => {
      const [category] = club.menu.categories;

      await otherClub.http.put(`/festivals/${otherClub.festivalId}/categories/${category.id}`, {
        ...category,
        name: 'Changed',
      });

      expect((await pull()).body.settings).toContainEqual(category);
    });

    it('cannot cancel a line by naming its id in its own festival', async () => {
      const { order, lines } = takeOrder();
      await push();

      otherClub.register.write(Date.now(), () => [
        {
          type: 'cancellation',
          kind: 'cancellation',
          id: randomUUID(),
          orderId: order.id,
          lineId: lines[0].id,
          qty: 1,
          reason: 'Test',
        },
      ]);
      await otherClub.http.post('/sync/push', otherClub.register.takePush());

      expect((await pull()).body.orders).toMatchObject([{ records: [{ type: 'order' }] }]);
    });

    it('receives only its own events', async () => {
      const events = await subscribe(otherClub);
      takeOrder();
      await push();

      const { order } = otherClub.register.takeOrder(Date.now(), 1, [[1, 'Beer']]);
      await otherClub.http.post('/sync/push', otherClub.register.takePush());

      await expect
        .poll(() => events.flatMap((event) => event.payload.orders.map((bundle) => bundle.orderId)))
        .toEqual([order.id]);
    });
  });
});
