import { act, screen, waitFor } from 'expo-router/testing-library';
import { FakeServer } from '../fakes/FakeServer';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { createPhoneAdapters, launchApp, openTab, press, signInAndOpenFestival } from './phoneApp';

let adapters, app, otherDevice;

beforeEach(async () => {
  const server = new FakeServer();
  const club = await setUpClubByApi(server);
  otherDevice = await club.startDevice();
  adapters = createPhoneAdapters(server);
  app = launchApp(adapters);
  await signInAndOpenFestival(club.credentials);
});

async function orderOnOtherDevice(lines) {
  await otherDevice.takeOrder(7, lines);
  await act(() => otherDevice.sync());
}

it('takes an order and its payment', async () => {
  for (const name of ['7', 'Order', /^Beer,/, /^Beer,/, /^Sausage,/, 'Send & pay']) await press(name);
  await press('€20', 'radio');
  await press('Take €11.50');

  expect(await screen.findByText('Receipt 1')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent(/Give change€8\.50/);
  await otherDevice.sync();
  expect(otherDevice.view.orders).toMatchObject([{ dueCents: 0, receipts: [{ totalCents: 1150 }] }]);
});

it('sends three offline orders once after reconnecting', async () => {
  adapters.isOffline = true;
  for (const tableNo of ['1', '2', '3']) {
    for (const name of [tableNo, 'Order', /^Beer,/, 'Send']) await press(name);
  }
  await screen.findByText('Offline · 3 orders queued');

  adapters.isOffline = false;
  await screen.findByText('Live');

  await otherDevice.sync();
  expect(otherDevice.view.orders.map(({ order }) => order.tableNo)).toEqual([1, 2, 3]);
});

it('keeps the serving filter across an offline restart', async () => {
  await orderOnOtherDevice([
    [1, 'Beer'],
    [1, 'Sausage'],
  ]);
  adapters.isOffline = true;
  await openTab('Counter');
  await press('Drinks', 'checkbox');

  app.unmount();
  launchApp(adapters);
  await openTab('Counter');

  expect(await screen.findByRole('checkbox', { name: '1× Beer' })).toBeOnTheScreen();
  expect(screen.queryByText('Sausage')).toBeNull();
});

it('plays a sound when a new order reaches the board', async () => {
  await openTab('Counter');
  await screen.findByText('Nobody is waiting');

  await orderOnOtherDevice([[1, 'Beer']]);

  await waitFor(() => expect(adapters.playNewOrderSound).toHaveBeenCalledTimes(1));
});

it('keeps the screen awake only while the board is shown', async () => {
  await openTab('Counter');
  const [{ value: releaseScreen }] = adapters.keepScreenAwake.mock.results;
  expect(releaseScreen).not.toHaveBeenCalled();

  await openTab('Tables');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});
