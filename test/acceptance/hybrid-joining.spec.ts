import { formatWebLink } from '@wimpel/domain/team/joinLink';
import { expect } from '../browser/fixtures';
import { test } from '../browser/hybridFixtures';

test('a volunteer joins on the on-site node with a code from the cloud, while the cloud is down', async ({
  openApp,
  nodes,
  hybrid,
}) => {
  const http = await hybrid.cloud.createHttpClient('admin');
  const { body } = await http.post(`/festivals/${hybrid.cloud.festivalId}/join-codes`, {
    role: 'waiter',
    validity: 'festival',
  });
  await nodes.replicate();
  const { knownNodes } = (await hybrid.cloud.startDevice('admin')).client.nodes;
  const volunteer = await openApp();
  await nodes.cloud.stop();

  await volunteer.press('Join as a helper');
  await volunteer.scanCode(formatWebLink({ code: body.code, nodes: knownNodes }));
  await volunteer.fill('Your name', 'Resi');
  await volunteer.press('Join');
  await volunteer.sendOrder(7, [[1, 'Beer']]);

  await expect.poll(() => hybrid.onSite.listRows('orders')).toHaveLength(1);
});
