import { randomUUID } from 'node:crypto';
import { loginRequestSchema, refreshRequestSchema, registerRequestSchema } from '@wimpel/domain/accounts/authSchemas';
import { API_ERROR_STATUS } from '@wimpel/domain/common/apiErrors';
import { createFestivalRequestSchema, FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { articleRequestSchema, categoryRequestSchema } from '@wimpel/domain/menu/menuSettings';
import { getServingFilterId, servingFilterRequestSchema } from '@wimpel/domain/serving/servingFilter';
import { getPushStatus, pullQuerySchema, pushRequestSchema } from '@wimpel/domain/sync/protocol';
import { FakeClub, FakeHttpError } from './FakeClub';
import { FakeEmitter } from './FakeEmitter';

function parseInput(schema, input) {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new FakeHttpError('invalidInput', parsed.error.issues[0].path.join('.'));
  return parsed.data;
}

/** The account, menu and sync routes in memory, for one admin per club. `test/contract` keeps it true to the real server. */
export class FakeServer {
  url = 'http://127.0.0.1:1';
  nodeId = randomUUID();
  emitter = new FakeEmitter();
  clubs = [];

  fetch = async (url, { method, headers, body }) => {
    const { pathname, searchParams } = new URL(url);
    const input = method === 'GET' ? Object.fromEntries(searchParams) : JSON.parse(body ?? 'null');
    let response;
    try {
      const result = this.handleRequest(`${method} ${pathname}`, input, headers?.authorization?.replace('Bearer ', ''));
      response = { status: pathname === '/sync/push' ? getPushStatus(result.results) : 200, body: result };
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      response = {
        status: API_ERROR_STATUS[error.code],
        body: { code: error.code, message: error.code, field: error.field },
      };
    }
    const text = JSON.stringify(response.body);
    return {
      status: response.status,
      headers: new Map([['content-type', 'application/json']]),
      json: async () => JSON.parse(text),
    };
  };

  connectRealtime = (options) =>
    this.emitter.connect(options, (token) =>
      this.clubs.some((club) => club.tokens.accessToken === token && club.hasFestival(options.festivalId)),
    );

  handleRequest(route, input, token) {
    if (route === 'GET /health') return { status: 'ok', nodeId: this.nodeId, kind: 'cloud' };
    if (route === 'POST /auth/register') return this.registerClub(parseInput(registerRequestSchema, input));
    if (route === 'POST /auth/login') {
      const { email, password } = parseInput(loginRequestSchema, input);
      return this.getClub((club) => club.account.email === email && club.password === password, 'invalidCredentials')
        .tokens;
    }
    if (route === 'POST /auth/refresh') {
      const { refreshToken } = parseInput(refreshRequestSchema, input);
      return this.getClub((club) => club.tokens.refreshToken === refreshToken, 'unauthorized').tokens;
    }
    return this.handleClubRequest(
      this.getClub((club) => club.tokens.accessToken === token, 'unauthorized'),
      route,
      input,
    );
  }

  handleClubRequest(club, route, input) {
    if (route === 'GET /me') return club.account;
    if (route === 'GET /festivals')
      return club
        .listSettings('festival')
        .map((festival) => ({ ...festival, ...club.plans.getUnlockFields(festival.id), roles: ['admin'] }));
    if (route === 'POST /festivals') {
      const { id = randomUUID(), ...fields } = parseInput(createFestivalRequestSchema, input);
      return club.saveSetting({ ...FESTIVAL_DEFAULTS, ...fields, type: 'festival', id, festivalId: id });
    }
    if (route === 'POST /purchases') return club.plans.redeemPurchase(input);
    if (route === 'POST /sync/push') return club.push(parseInput(pushRequestSchema, input));
    if (route === 'GET /sync/pull') {
      const nodes = [{ nodeId: this.nodeId, kind: 'cloud', url: this.url }];
      return { ...club.pull(parseInput(pullQuerySchema, input)), nodes };
    }

    const [, festivalId, collection, id] = /^PUT \/festivals\/([^/]+)\/([^/]+)\/?(.*)$/.exec(route) ?? [];
    if (!club.hasFestival(festivalId)) throw new FakeHttpError('notFound');
    if (collection === 'unlock') return club.plans.unlockFestival(festivalId, input.entitlementId);
    if (collection === 'categories') {
      return club.saveSetting({
        ...parseInput(categoryRequestSchema, input),
        type: 'category',
        id,
        festivalId,
        sort: club.changes.length,
      });
    }
    if (collection === 'articles') {
      return club.saveSetting({
        ...parseInput(articleRequestSchema, input),
        type: 'article',
        id,
        originId: id,
        festivalId,
        sort: club.changes.length,
      });
    }
    if (collection === 'serving-filter') {
      const { userId } = club.account;
      return club.saveSetting({
        ...parseInput(servingFilterRequestSchema, input),
        type: 'servingFilter',
        id: getServingFilterId(festivalId, userId),
        festivalId,
        userId,
      });
    }
    throw new FakeHttpError('notFound');
  }

  registerClub(request) {
    if (this.clubs.some((club) => club.account.email === request.email)) throw new FakeHttpError('emailTaken', 'email');
    const club = new FakeClub(request, this);
    this.clubs.push(club);
    return club.tokens;
  }

  getClub(predicate, errorCode) {
    const club = this.clubs.find(predicate);
    if (!club) throw new FakeHttpError(errorCode);
    return club;
  }
}
