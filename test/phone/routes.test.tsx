import { screen, waitFor } from 'expo-router/testing-library';
import { common } from '@/locales/en';
import { startAdminDevice, startDemoServer } from './demoServer';
import { createPhoneAdapters, launchApp, launchAppOnDevice } from './phoneApp';
import { CLUB_ROUTES, createRouteParameters, discoverRoutes, FESTIVAL_ROUTES, SIGNED_OUT_ROUTES } from './routeTable';

/** `loadFailed` is the title of both the crash screen and a failed request. */
const FAILURE_TITLES = [common.loadFailed, common.notFound, common.notPermitted, common.switchedOff];

let server, device, parameters;

beforeAll(async () => {
  server = await startDemoServer();
  device = await startAdminDevice(server);
  parameters = await createRouteParameters(server, device);
});

afterAll(() => server?.destroy());

function buildPathname(route) {
  return route.replace(/\[(\w+)\]/g, (_, name) => parameters[name]);
}

/** A browser shows such strings, but a phone does not. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

async function expectLoadedScreen(pathname) {
  await waitFor(() => {
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText(common.loading).length).toBe(0);
  });

  expect(screen).toHavePathname(pathname);
  expect(FAILURE_TITLES.filter((title) => screen.queryAllByText(title).length > 0)).toEqual([]);
  expect(listStringsOutsideText()).toEqual([]);
}

it('lists every route of app/', () => {
  expect([...SIGNED_OUT_ROUTES, ...CLUB_ROUTES, ...FESTIVAL_ROUTES].sort()).toEqual(discoverRoutes().sort());
});

it.each(SIGNED_OUT_ROUTES)('renders %s when signed out', async (route) => {
  launchApp(createPhoneAdapters(server), route);

  await expectLoadedScreen(route);
});

it.each(CLUB_ROUTES)('renders %s before a festival is chosen', async (route) => {
  await device.client.session.selectFestival(null);

  launchAppOnDevice(server, device, route);

  await expectLoadedScreen(route);
});

it.each(FESTIVAL_ROUTES)('renders %s at a festival', async (route) => {
  const pathname = buildPathname(route);
  await device.client.session.selectFestival(device.services.replica.identity.festivalId);

  launchAppOnDevice(server, device, pathname);

  await expectLoadedScreen(pathname);
});
