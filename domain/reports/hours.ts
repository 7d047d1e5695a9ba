import { TZDate } from '@date-fns/tz';
import { groupBy, range, sortBy, sumBy } from 'es-toolkit';
import { HOUR_MS, toTimestamp } from '../common/time';
import type { Festival } from '../festivals/festival';
import { getBusinessDay } from '../shifts/getBusinessDay';
import type { FestivalHour, HourRevenue, Overview } from './report';
import { getFestivalDay } from './reportScope';

const PEAK_PERCENT = 10;

export interface HourSales {
  festival: Pick<Festival, 'startDate' | 'businessDayCutoffHour'>;
  startAt: string;
  revenueCents: number;
}

export interface DayRevenue {
  businessDay: string;
  revenueCents: number;
  /** From the first to the last hour with sales, without gaps. */
  hours: HourRevenue[];
}

export interface TimeRange {
  startAt: string;
  endAt: string;
}

/** Marks the top 10% of the hours with sales, rounded up, ties included. */
export function markPeaks<Hour extends { revenueCents: number }>(hours: Hour[]): (Hour & { isPeak: boolean })[] {
  const revenues = hours
    .map((hour) => hour.revenueCents)
    .filter((cents) => cents > 0)
    .sort((left, right) => right - left);
  const thresholdCents = revenues[Math.ceil((revenues.length * PEAK_PERCENT) / 100) - 1] ?? Infinity;
  return hours.map((hour) => ({ ...hour, isPeak: hour.revenueCents >= thresholdCents }));
}

function mergeRevenue<Item extends { revenueCents: number }>(items: Item[], getKey: (item: Item) => string): Item[] {
  const merged = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    merged.set(key, { ...item, revenueCents: item.revenueCents + (merged.get(key)?.revenueCents ?? 0) });
  }
  return [...merged.values()];
}

/** Lists the hours by date and by festival day. Hours that several festivals share are summed. */
export function buildHours(sales: HourSales[], timeZone: string): Pick<Overview, 'hours' | 'festivalHours'> {
  const hours: Omit<HourRevenue, 'isPeak'>[] = [];
  const festivalHours: FestivalHour[] = [];
  for (const { festival, startAt, revenueCents } of sales) {
    const businessDay = getBusinessDay(startAt, timeZone, festival.businessDayCutoffHour);
    const localHour = new TZDate(startAt, timeZone).getHours();
    const hourIndex = localHour < festival.businessDayCutoffHour ? localHour + 24 : localHour;
    hours.push({ startAt, businessDay, revenueCents });
    festivalHours.push({ festivalDay: getFestivalDay(businessDay, festival.startDate), hourIndex, revenueCents });
  }
  const mergedHours = mergeRevenue(hours, (hour) => `${hour.businessDay}/${hour.startAt}`);
  const mergedFestivalHours = mergeRevenue(festivalHours, (hour) => `${hour.festivalDay}/${hour.hourIndex}`);
  return {
    hours: markPeaks(sortBy(mergedHours, ['businessDay', 'startAt'])),
    festivalHours: sortBy(mergedFestivalHours, ['festivalDay', 'hourIndex']),
  };
}

function fillGaps(businessDay: string, hours: HourRevenue[]): HourRevenue[] {
  const startsMs = hours.map((hour) => Date.parse(hour.startAt));
  const emptyHours = range(Math.min(...startsMs), Math.max(...startsMs), HOUR_MS)
    .filter((startMs) => !startsMs.includes(startMs))
    .map((startMs) => ({ startAt: toTimestamp(startMs), businessDay, revenueCents: 0, isPeak: false }));
  return sortBy([...hours, ...emptyHours], ['startAt']);
}

export function groupHoursByDay(hours: HourRevenue[]): DayRevenue[] {
  return Object.entries(groupBy(hours, (hour) => hour.businessDay)).map(([businessDay, dayHours]) => ({
    businessDay,
    revenueCents: sumBy(dayHours, (hour) => hour.revenueCents),
    hours: fillGaps(businessDay, dayHours),
  }));
}

export function getHourRange({ startAt }: HourRevenue): TimeRange {
  return { startAt, endAt: toTimestamp(Date.parse(startAt) + HOUR_MS) };
}

/** Joins adjacent peak hours. */
export function listPeakRanges(hours: HourRevenue[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const hourRange of hours.filter((hour) => hour.isPeak).map(getHourRange)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endAt === hourRange.startAt) lastRange.endAt = hourRange.endAt;
    else ranges.push(hourRange);
  }
  return ranges;
}
