import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { Client } from '@/services/Client';
import { FakeServer } from '@/test/fakes/FakeServer';
import { setUpClubByApi } from '@/test/support/setUpClubByApi';
import { createCoreAdapters } from '@/test/support/TestDevice';
import { adoptLinkedNodes } from './adoptLinkedNodes';

const onSiteNode = { nodeId: randomUUID(), kind: 'onSite', url: 'http://127.0.0.1:2' };

it('adopts a local node and ignores an unknown public one', async () => {
  const client = await Client.load(createCoreAdapters(new FakeServer()));

  await adoptLinkedNodes(client, [onSiteNode, { nodeId: randomUUID(), kind: 'cloud', url: 'https://other.example' }]);

  expect(client.nodes.knownNodes).toEqual([onSiteNode]);
});

it('keeps the nodes of a signed-in device', async () => {
  const { client } = await (await setUpClubByApi(new FakeServer())).startDevice();

  await adoptLinkedNodes(client, [onSiteNode]);

  expect(client.nodes.knownNodes).not.toContainEqual(onSiteNode);
});
