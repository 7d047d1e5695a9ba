import { shiftDay } from '@wimpel/domain/reports/reportScope';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { listClubSettings } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { format, getYear, nextFriday } from 'date-fns';
import { DEMO_MENU } from './demoMenu';
import { seedFestival, type FestivalSeed, type SeededClub, type SeededFestival } from './seedClub';
import type { CategorySeed } from './seedMenu';
import { seedSales } from './seedSales';
import { seedSignatures } from './seedSignatures';
import { seedStock } from './seedStock';

const YEARS_AGO = [1, 2, 3];
const SERIES = [
  { name: 'Dorffest', monthIndex: 6, dailyOrderCount: 140 },
  { name: 'Weinfest', monthIndex: 8, dailyOrderCount: 85 },
];

function scalePrices(factor: number): CategorySeed[] {
  return DEMO_MENU.map((category) => ({
    ...category,
    articles: category.articles.map((article) => ({
      ...article,
      priceCents: 10 * Math.round((article.priceCents * factor) / 10),
    })),
  }));
}

/**
 * Seeds a closed festival whose prices, costs and attendance fall with `yearsAgo`.
 * It stays archived until it is complete, so an interrupted run leaves no visible festival.
 */
export async function seedClosedFestival(
  context: ServerContext,
  club: SeededClub,
  seed: FestivalSeed,
  { yearsAgo, dailyOrderCount }: { yearsAgo: number; dailyOrderCount: number },
): Promise<SeededFestival> {
  const archived = await seedFestival(
    context,
    club,
    { ...seed, status: 'active', isArchived: true },
    scalePrices(1 - 0.04 * yearsAgo),
  );
  const stocked = await seedStock(context, archived, 1 - 0.06 * yearsAgo);
  await seedSales(context, stocked, dailyOrderCount * (1 - 0.05 * yearsAgo));
  const festival = await runFestivalWrite(context, stocked, (write) =>
    saveSetting(write, { ...stocked.festival, status: 'closed', isArchived: false }),
  );
  return { ...stocked, festival };
}

/** Seeds those festivals of the last three years that the club lacks. */
export async function seedPastFestivals(context: ServerContext, club: SeededClub): Promise<void> {
  const festivals = await listClubSettings({ db: context.db, clubId: club.clubId }, 'festival');
  for (const { name: seriesName, monthIndex, dailyOrderCount } of SERIES) {
    for (const yearsAgo of YEARS_AGO) {
      const year = getYear(context.clock.now()) - yearsAgo;
      const name = `${seriesName} ${year}`;
      const startDate = format(nextFriday(new Date(year, monthIndex, 7)), 'yyyy-MM-dd');
      if (festivals.some((festival) => festival.name === name || festival.startDate === startDate)) continue;
      const seed = { name, startDate, endDate: shiftDay(startDate, 2) };
      const closed = await seedClosedFestival(context, club, seed, { yearsAgo, dailyOrderCount });
      if (yearsAgo === 1) await seedSignatures(context, closed);
    }
  }
}
