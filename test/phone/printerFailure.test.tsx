import { randomUUID } from 'node:crypto';
import { EMPTY_TOTALS } from '@wimpel/domain/sync/totals';
import { screen } from 'expo-router/testing-library';
import { FakeServer } from '../fakes/FakeServer';
import { setUpClubByApi } from '../support/setUpClubByApi';
import { createPhoneAdapters, launchApp, press, signInAndOpenFestival } from './phoneApp';

/** The fake server does not print, so its pulls are given a failed slip directly. */
function reportFailedSlip(club, festivalId) {
  const printer = club.saveSetting({ type: 'printer', id: randomUUID(), festivalId, name: 'Grill' });
  const slip = {
    id: randomUUID(),
    printerId: printer.id,
    userId: club.account.userId,
    requestedAt: new Date().toISOString(),
    state: 'failed',
    cause: 'paperOut',
    content: { kind: 'order', tableNo: 12, lines: [{ id: randomUUID(), name: 'Sausage', qty: 2, note: null }] },
  };
  const pull = club.pull.bind(club);
  club.pull = (query) => ({ ...pull(query), totals: { ...EMPTY_TOTALS, failedSlips: [slip] } });
  return slip;
}

it('shows a banner and one notification for a slip that failed while the phone was offline', async () => {
  const server = new FakeServer();
  const { credentials, festivalId } = await setUpClubByApi(server);
  const adapters = createPhoneAdapters(server);
  launchApp(adapters);
  await signInAndOpenFestival(credentials);
  adapters.isOffline = true;
  const slip = reportFailedSlip(server.clubs[0], festivalId);
  await screen.findAllByText('Offline');

  adapters.isOffline = false;
  await press(/Table 12: not printed/);

  expect(await screen.findByText('2 × Sausage')).toBeOnTheScreen();
  expect(adapters.notifications.show.mock.calls).toEqual([
    [{ id: slip.id, title: 'Table 12: not printed', body: 'Grill: Out of paper' }],
  ]);
});
