import { seedFestival } from '@/dev/demo/seedClub';
import { test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: [] } });

test('festival and club settings', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(/^Modules/);
  await captureState(app, 'modules');
  await app.press('Back');
  await app.press(/^Festival details/);
  await captureState(app, 'festival-details');
  await app.press('Back');
  await app.press(/^Club details/);
  await captureState(app, 'club');
  await app.fill('Town', 'Lindach');
  await app.fill('Time zone', 'Lindach');
  await app.press('Save');
  await captureState(app, 'club-invalid');
});

test('copying a festival', async ({ openAppAs, server, festival }) => {
  await seedFestival(server.context, festival, { name: 'Maifest', startDate: '2026-05-01', endDate: '2026-05-02' }, []);
  const app = await openAppAs('admin');
  await app.choose(/^Copy a festival/);
  await captureState(app, 'festival-copy');
});
