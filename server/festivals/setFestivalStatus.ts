import type { Festival } from '@wimpel/domain/festivals/festival';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { getSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

export async function setFestivalStatus(write: FestivalWrite, status: Festival['status']): Promise<Festival> {
  const festival = await getSetting(write, 'festival', write.festivalId);
  return saveSetting(write, { ...festival, status });
}
