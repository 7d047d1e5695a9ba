import { randomUUID } from 'node:crypto';
import { kebabCase } from 'es-toolkit';
import { test as base, expect } from '../browser/teamFixtures';
import { FISCAL_OPTIONS } from '../support/fiscalActions';
import { providePrinting } from '../support/printingFixtures';
import { addBeerRecipe } from '../support/stockFixtures';
import { captureState } from './captureState';
import { DEVICE_ROUTES, discoverRoutes, SERVER_ROUTES } from './routes';

/** The requests that keep a device signed in and online, whichever screen is open. */
const BACKGROUND_PATH_PATTERN = /^\/(sync|health|auth\/(login|refresh))/;
const SERVER_ERROR = { status: 500, json: { code: 'internal' }, headers: { 'access-control-allow-origin': '*' } };

const test = base.extend({ festivalOptions: FISCAL_OPTIONS, printing: providePrinting });

/** Holds a screen's requests until the returned function is called with a handler for them and for all later ones. */
async function interceptRequests(app, matchesUrl) {
  let handleRequest;
  await app.page.route(matchesUrl, (request) => handleRequest(request));
  const release = await app.holdRequests(matchesUrl);
  return (handler) => {
    handleRequest = handler;
    release();
  };
}

async function captureRequestStates(app, route, answerRequests) {
  const name = `route-${kebabCase(route)}`;

  await app.getByRole('progressbar', 'Loading').scrollIntoViewIfNeeded();
  await captureState(app, `${name}-loading`);

  answerRequests((request) => request.fulfill(SERVER_ERROR));
  await expect(app.getText(/That did not work/)).toBeVisible();
  await app.getButton('Try again').scrollIntoViewIfNeeded();
  await captureState(app, `${name}-error`);

  answerRequests((request) => request.abort());
  await app.press('Try again');
  await app.setOffline(true);
  await expect(app.getText(/No connection|Without a connection|This phone is offline/)).toBeVisible();
  await captureState(app, `${name}-offline`);
}

test('every route in app/ is listed in routes.ts', () => {
  expect(discoverRoutes().sort()).toEqual([...SERVER_ROUTES, ...DEVICE_ROUTES].sort());
});

test('/festivals', async ({ openApp, server, festival }) => {
  const app = await openApp();
  const answerRequests = await interceptRequests(app, `${server.url}/festivals`);

  await app.signIn(festival.accounts.admin);

  await captureRequestStates(app, '/festivals', answerRequests);
});

// All other routes are reachable while a festival is open.
for (const route of SERVER_ROUTES.filter((candidate) => candidate !== '/festivals')) {
  test(route, async ({ openAppAs, server, festival, team, printing }) => {
    await printing.addPrinter(festival);
    const { lagerId } = await addBeerRecipe(server, festival);
    const path = route.replace('[ingredientId]', lagerId).replace(/\[\w+\]/, randomUUID());
    const query = route === '/join' ? `?code=${await team.issueJoinCode()}` : '';
    const app = await openAppAs('admin');
    const answerRequests = await interceptRequests(
      app,
      (url) => url.origin === server.url && !BACKGROUND_PATH_PATTERN.test(url.pathname),
    );

    await app.page.goto(path + query);

    await captureRequestStates(app, route, answerRequests);
  });
}
