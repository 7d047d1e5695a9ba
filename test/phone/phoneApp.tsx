import { userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { AppBootstrap } from '@/components/shell/AppBootstrap';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/DoubleTapGuard';
import { createAppLoader } from '@/contexts/AppContext';
import { createFakeEntitlements } from '@/dev/fakes/createFakeEntitlements';
import { createCoreAdapters } from '../support/TestDevice';

// Babel compiles the screens here, so that it does not use up the first test's timeout.
const routeContext = getMockContext('./app');
for (const key of routeContext.keys()) routeContext(key);

export function createPhoneAdapters(server) {
  const coreAdapters = createCoreAdapters(server);
  const adapters = {
    ...coreAdapters,
    isOffline: false,
    fetch: (url, init) =>
      adapters.isOffline ? Promise.reject(new Error('Network request failed')) : coreAdapters.fetch(url, init),
    DatePicker: () => null,
    QrCamera: () => null,
    entitlements: createFakeEntitlements(coreAdapters),
    openSystemSettings: jest.fn(),
    sharePdf: jest.fn(),
    shareFile: jest.fn(),
    shareText: jest.fn(),
    playHaptic: jest.fn(),
    playNewOrderSound: jest.fn(),
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(),
      show: jest.fn().mockResolvedValue(),
      dismiss: jest.fn().mockResolvedValue(),
    },
    keepScreenAwake: jest.fn(() => jest.fn()),
  };
  return adapters;
}

/** Starts the app from what `adapters` have stored. */
export function launchApp(adapters, initialUrl = '/') {
  const loadApp = createAppLoader(adapters);
  const rendered = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppBootstrap loadApp={loadApp}>{children}</AppBootstrap>,
  });
  // renderRouter turns on fake timers.
  jest.runAllTicks();
  jest.useRealTimers();
  return rendered;
}

/** Waits until the element exists and no `DoubleTapGuard` blocks it. */
async function findTouchable(findElement) {
  await findElement();
  await act(() => delay(DOUBLE_TAP_INTERVAL_MS));
  return findElement();
}

export async function press(name, role = 'button') {
  await userEvent.press(await findTouchable(() => screen.findByRole(role, { name })));
}

export async function fill(label, text) {
  await userEvent.paste(await findTouchable(() => screen.findByLabelText(label)), text);
}

export async function openTab(name) {
  await userEvent.press(await findTouchable(() => screen.findByLabelText(name)));
}

export async function signInAndOpenFestival({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await press('Sign in');
  await press(/Sommerfest/);
  await screen.findByText('Live');
}

/** Starts the app at `url`, signed in at the festival that `device` has pulled. */
export function launchAppOnDevice(server, device, url) {
  const { storage, secureStorage } = device.adapters;
  return launchApp({ ...createPhoneAdapters(server), storage, secureStorage }, url);
}
