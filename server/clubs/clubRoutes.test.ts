import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';

async function editClub({ club, createHttpClient }, changes) {
  const http = await createHttpClient('admin');
  return (await http.put('/club', { ...club, expectedUpdatedAt: club.updatedAt, ...changes })).body;
}

it('stores the canonical name of a time zone', async ({ festival }) => {
  expect((await editClub(festival, { timeZone: 'europe/vienna' })).timeZone).toBe('Europe/Vienna');
});

it('names the field of an unknown time zone', async ({ festival }) => {
  expect(await editClub(festival, { timeZone: 'Lindach' })).toMatchObject({ code: 'invalidInput', field: 'timeZone' });
});

it('stores a tax number and a postal code as typed', async ({ festival }) => {
  const changes = {
    taxNumber: '83 085/123-45',
    address: { street: 'Hauptstr. 1', postalCode: 'D-01067', city: 'Dresden' },
  };

  expect(await editClub(festival, changes)).toMatchObject(changes);
});

it('refuses an edit of a club that another admin changed', async ({ festival }) => {
  await editClub(festival, { tipRecipient: 'club' });

  expect((await editClub(festival, { isSmallBusiness: true })).code).toBe('editConflict');
});
