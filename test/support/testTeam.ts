import { randomUUID } from 'node:crypto';
import { createHttpClient } from './httpClient';

/** Manages a test festival's team as its admin, through the HTTP routes. */
export async function createTestTeam(server, festival) {
  const admin = await festival.createHttpClient('admin');
  const { password } = festival.accounts.admin;
  const send = (method, path, body) => admin.send(method, `/festivals/${festival.festivalId}${path}`, body);
  const issueCode = async (path, body) => (await send('POST', path, body)).body.code;
  const issueJoinCode = (role = 'waiter', validity = 'festival') => issueCode('/join-codes', { role, validity });

  /** `action` is `join`, `join-as-admin` or `rejoin`. */
  function redeemCode(action, code, fields = {}) {
    const body = { code, requestId: randomUUID(), displayName: 'Resi', password, ...fields };
    return createHttpClient(server).post(`/auth/${action}`, body);
  }

  return {
    send,
    redeemCode,
    issueJoinCode,
    issueRejoinCode: (userId) => issueCode(`/members/${userId}/rejoin-code`),
    inviteAdmin: (email = `${randomUUID()}@club.example`) =>
      issueCode('/admin-invitations', { email, password, language: 'en' }),
    promoteMember: (userId) => send('POST', `/members/${userId}/promotion`, { password }),
    findMembers: async (displayName) =>
      (await send('GET', '/members')).body.filter((member) => member.displayName === displayName),
    /** Creates a later festival of the same club and returns its team, which has no helpers. */
    async createNextFestival(name) {
      const fields = { name, startDate: '2099-05-01', endDate: '2099-05-01', mode: 'cloud' };
      const { body: nextFestival } = await admin.post('/festivals', fields);
      return createTestTeam(server, { ...festival, festivalId: nextFestival.id });
    },
    async addVolunteer(displayName = 'Resi', role = 'waiter') {
      const { body: tokens } = await redeemCode('join', await issueJoinCode(role), { displayName });
      const http = createHttpClient(server, tokens.accessToken);
      return { tokens, http, userId: (await http.get('/me')).body.userId };
    },
  };
}
