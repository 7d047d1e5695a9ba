import { TZDate } from '@date-fns/tz';
import { createFileName } from '@wimpel/domain/documents/createFileName';
import { listMissingAccounts, type DatevSettings } from '@wimpel/domain/fiscal/datevSettings';
import { groupBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { HttpError } from '../../http/HttpError';
import { findSetting } from '../../settings/settingQueries';
import type { ExportFile } from '../ExportFile';
import { getExportTitle, type ExportPlan } from '../loadExportPlan';
import { formatBatch } from './formatBatch';
import { listBookings, listUsedAccounts, type CashBooking } from './listBookings';

/** Returns the first day of the fiscal year that contains `date`. Both are `yyyy-MM-dd`. */
function getFiscalYearStart(date: string, { fiscalYearStartMonth }: DatevSettings): string {
  const year = Number(date.slice(0, 4));
  const monthAndDay = `${String(fiscalYearStartMonth).padStart(2, '0')}-01`;
  return `${date < `${year}-${monthAndDay}` ? year - 1 : year}-${monthAndDay}`;
}

async function getCompleteSettings(plan: ExportPlan, bookings: CashBooking[]): Promise<DatevSettings> {
  const settings = await findSetting(plan, 'datevSettings', plan.clubId);
  if (!settings) throw new HttpError('datevIncomplete', `club ${plan.clubId} has no adviserNumber and clientNumber`);
  const missingAccounts = listMissingAccounts(listUsedAccounts(bookings), settings);
  if (missingAccounts.length > 0) {
    throw new HttpError('datevIncomplete', `accounts has no number for ${missingAccounts.join(', ')}`, 'accounts');
  }
  return settings;
}

/**
 * Returns the booking batch. A booking's date has no year, so several fiscal years give a ZIP with one batch each.
 * Throws 409 if a setting or an account is missing.
 */
export async function createDatevExport(plan: ExportPlan, nowMs: number): Promise<ExportFile> {
  const allBookings = await listBookings(plan);
  const settings = await getCompleteSettings(plan, allBookings);
  const bookingsByYear =
    allBookings.length > 0
      ? groupBy(allBookings, ({ date }) => getFiscalYearStart(date, settings))
      : { [getFiscalYearStart(plan.festival.startDate, settings)]: [] };

  const description = getExportTitle(plan);
  const createdAt = new TZDate(nowMs, plan.club.timeZone);
  const batches = Object.entries(bookingsByYear).map(([fiscalYearStart, bookings]) => ({
    fileName: `EXTF_${fiscalYearStart.slice(0, 4)}_${createFileName(description, 'csv')}`,
    content: iconv.encode(formatBatch({ description, createdAt, fiscalYearStart, bookings }, settings), 'windows-1252'),
  }));

  const [firstBatch] = batches;
  if (firstBatch && batches.length === 1) return { ...firstBatch, contentType: 'text/csv; charset=windows-1252' };
  return {
    fileName: createFileName(`DATEV ${description}`, 'zip'),
    contentType: 'application/zip',
    content: zipSync(Object.fromEntries(batches.map(({ fileName, content }) => [fileName, content]))),
  };
}
