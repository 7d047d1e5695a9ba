import type { Festival } from '@wimpel/domain/festivals/festival';
import { canStartFestival, getFiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { getSignatureSummary } from '../fiscal/signatureReport';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

async function assertCanStart(write: FestivalWrite, festival: Festival): Promise<void> {
  if (canStartFestival(festival, await getSetting(write, 'club', write.clubId))) return;
  throw new HttpError('fiscalNotReady', `festival ${festival.id} needs a tested fiscal module and tax details`);
}

async function assertCanClose(write: FestivalWrite, festival: Festival): Promise<void> {
  if (getFiscalMode(festival) !== 'mandatory') return;
  const { unexplainedCount } = await getSignatureSummary({ ...write, festival }, write.context.clock.now());
  if (unexplainedCount > 0) {
    throw new HttpError('receiptsUnsigned', `${unexplainedCount} receipts have no signature and no recorded cause`);
  }
}

export async function setFestivalStatus(write: FestivalWrite, status: Festival['status']): Promise<Festival> {
  const festival = await getSetting(write, 'festival', write.festivalId);
  if (status === festival.status) return festival;
  if (status === 'active') await assertCanStart(write, festival);
  if (status === 'closed') await assertCanClose(write, festival);
  return saveSetting(write, { ...festival, status });
}
