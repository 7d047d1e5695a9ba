import { expect } from 'vitest';
import { bookSale } from '@/test/support/fiscalActions';
import { it } from '@/test/support/hybridTest';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';

it('signs on site what the cloud took during a failover', async ({ nodes, hybrid }) => {
  await putFestivalRoute(hybrid.onSite, '/fiscal/connection', { url: 'localhost:1500' });
  await putFestivalRoute(hybrid.onSite, '/fiscal/mode', { mode: 'on' });
  await nodes.replicate();
  await bookSale(hybrid.cloud);

  await expect.poll(() => nodes.replicate().then(() => hybrid.cloud.listRows('fiscalSignatures'))).toHaveLength(2);

  expect(nodes.onSite.fiscalSigner.signedReceipts).toHaveLength(2);
  expect(nodes.cloud.fiscalSigner.signedReceipts).toEqual([]);
});
