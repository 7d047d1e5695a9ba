import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { getGuestPagePath } from '@wimpel/domain/guests/guestLinks';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '@/test/support/testServer';

it('answers with a page that reloads itself while the guest page is not built', async () => {
  const server = await startTestServer({ guestPageDirectory: path.resolve('missing-directory') });
  onTestFinished(() => server.destroy());

  const response = await server.app.inject(getGuestPagePath(randomUUID(), randomUUID(), 7));

  expect(response).toMatchObject({ statusCode: 503, headers: { refresh: '5' } });
});
