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
  await app.press(/^Icon/);
  await captureState(app, 'article-icon');
  await app.press('Close');
  await captureState(app, 'article-form-end', () => app.getButton('Move to archive').scrollIntoViewIfNeeded());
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

test('new article and order', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.page.goto('/admin/articles');
  await app.press('Add article');
  await captureState(app, 'article-new');
  await app.press('Back');
  await app.press('Reorder');
  await captureState(app, 'menu-order');
  await app.press(/^Bier & Wein/);
  await captureState(app, 'menu-order-category');
});

test('archive', async ({ openAppAs }) => {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(/^Archive/);
  await captureState(app, 'archive-empty');
  await app.press('Back');
  await app.press(/^Articles/);
  await app.press(/^Radler/);
  await app.press('Move to archive');
  await app.getButton('Restore').waitFor();
  await captureState(app, 'article-archived');
  await app.press('Done');
  await app.press('Back');
  await app.press(/^Archive/);
  await captureState(app, 'archive');
});
