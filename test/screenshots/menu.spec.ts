import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { test } from '../browser/fixtures';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

test('menu', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await captureState(app, 'admin');
  await app.press(/^Articles/);
  await captureState(app, 'articles');
  await app.press(/^Riesling/);
  await captureState(app, 'article-form');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Categories/);
  await captureState(app, 'categories');
  await app.press(/^Grill/);
  await captureState(app, 'category-form');
  await app.press('Back');
  await app.press('New cluster');
  await captureState(app, 'cluster-form');
});
