import { expect } from 'vitest';
import { it } from '@/test/support/teamTest';
import { createTestFestival } from '@/test/support/testFestival';
import { createTestTeam } from '@/test/support/testTeam';

function fetchPage(server, code, language = 'en-GB,en;q=0.9,de;q=0.8') {
  return fetch(`${server.url}/join?code=${code}`, { headers: { 'accept-language': language } });
}

it('is German unless the browser prefers English', async ({ server, team }) => {
  const response = await fetchPage(server, await team.issueJoinCode(), 'fr');

  expect(await response.text()).toContain('In Wimpel öffnen');
});

it('shows the festival’s name as text', async ({ server }) => {
  const team = await createTestTeam(server, await createTestFestival(server, { name: '<b>Fest</b>' }));

  const response = await fetchPage(server, await team.issueJoinCode());

  expect(await response.text()).toContain('<h1>&lt;b&gt;Fest&lt;/b&gt;</h1>');
});

it.for(['AAAAAAAAAAAA', 'short'])('explains that the code %s is invalid', async (code, { server }) => {
  const response = await fetchPage(server, code);

  expect(await response.text()).toContain('This link is no longer valid');
});

it('does not make the browser switch to HTTPS', async ({ server, team }) => {
  const response = await fetchPage(server, await team.issueJoinCode());

  expect(response.headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});
