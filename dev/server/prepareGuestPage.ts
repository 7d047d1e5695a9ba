import { getGuestPagePath } from '@wimpel/domain/guests/guestLinks';
import type { ServerContext } from '@wimpel/server/context';
import { buildGuestPage } from '../../guest/build/buildGuestPage';

const DEMO_TABLE_NO = 12;

/** Prints a link to the guest page, and builds the page in the background so that the start does not wait for it. */
export async function prepareGuestPage({ db, getPublicUrl }: ServerContext): Promise<void> {
  const controller = new AbortController();
  process.once('exit', () => controller.abort());
  buildGuestPage(controller.signal).catch((error: unknown) => console.error('The guest page was not built.', error));

  const festivals = await db.selectFrom('festivals').select(['clubId', 'id', 'modules']).orderBy('startDate').execute();
  const festival = festivals.find(({ modules }) => modules.qr) ?? festivals[0];
  if (festival)
    console.log(`Guest page: ${getPublicUrl()}${getGuestPagePath(festival.clubId, festival.id, DEMO_TABLE_NO)}`);
}
