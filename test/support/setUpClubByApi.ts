import { randomUUID } from 'node:crypto';
import { ScriptedRegister } from '@/dev/demo/ScriptedRegister';
import { createFakeProof } from '@/dev/fakes/fakePurchases';
import { getClub } from '@/utils/settingSelectors';
import { createHttpClient } from './httpClient';
import { TestDevice } from './TestDevice';

const MENU = [
  {
    category: { name: 'Drinks', color: 'amber', notePresets: [] },
    article: { name: 'Beer', priceCents: 400, vatRate: 19 },
  },
  {
    category: { name: 'Grill', color: 'red', notePresets: ['No mustard'] },
    article: { name: 'Sausage', priceCents: 350, vatRate: 7 },
  },
];

async function unlockFestival(http, festivalId) {
  const { clubId } = (await http.get('/me')).body;
  const { body: entitlement } = await http.post('/purchases', createFakeProof('annual_plan', clubId));
  await http.put(`/festivals/${festivalId}/unlock`, { entitlementId: entitlement.id });
}

/** Registers a club with a festival and two articles through routes that the real and the fake server share. */
export async function setUpClubByApi(server, { isFree = false } = {}) {
  const credentials = { email: `${randomUUID()}@club.example`, password: 'test-password' };
  const { body: tokens } = await createHttpClient(server).post('/auth/register', {
    ...credentials,
    clubName: 'Musikverein',
  });
  const http = createHttpClient(server, tokens.accessToken);
  const today = new Date().toISOString().slice(0, 10);
  const { body: festival } = await http.post('/festivals', {
    name: 'Sommerfest',
    startDate: today,
    endDate: today,
    mode: 'cloud',
  });
  const festivalId = festival.id;
  if (!isFree) await unlockFestival(http, festivalId);

  for (const { category, article } of MENU) {
    const categoryId = randomUUID();
    const defaults = { clusterId: null, variant: null, depositCents: 0, icon: 'cup', active: true };
    await http.put(`/festivals/${festivalId}/categories/${categoryId}`, category);
    await http.put(`/festivals/${festivalId}/articles/${randomUUID()}`, {
      ...defaults,
      ...article,
      categoryId,
      takeAwayVatRate: article.vatRate,
    });
  }

  const startDevice = (adapters) => TestDevice.start(server, tokens, festivalId, adapters);
  const { view, client } = await startDevice();
  const userIds = { admin: client.session.current.account.userId };
  const register = new ScriptedRegister(
    { festival, festivalId, userIds, menu: view.menu, club: getClub(view.settings) },
    'admin',
  );
  return {
    credentials,
    tokens,
    http,
    festivalId,
    menu: view.menu,
    register,
    startDevice,
    unlockFestival: () => unlockFestival(http, festivalId),
  };
}
