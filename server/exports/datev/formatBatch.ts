import { getAccountLength, type AccountKind, type DatevSettings } from '@wimpel/domain/fiscal/datevSettings';
import { formatPlainAmount } from '@wimpel/domain/formatting/formatMoney';
import { format, parseISO } from 'date-fns';
import { LINE_END, quoteText } from '../csvFields';
import { BOOKING_COLUMNS } from './bookingColumns';
import type { CashBooking } from './listBookings';

const MAX_TEXT_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 30;
/** In SKR42, catering belongs to a club's commercial sphere. */
const COMMERCIAL_SPHERE = '4';
const TAX_KEY_BY_ACCOUNT: Partial<Record<AccountKind, string>> = { standardRevenue: '3', reducedRevenue: '2' };

export interface Batch {
  description: string;
  createdAt: Date;
  /** `yyyy-MM-dd` */
  fiscalYearStart: string;
  /** Those of one fiscal year, by date. */
  bookings: CashBooking[];
}

function formatHeader({ description, createdAt, fiscalYearStart, bookings }: Batch, settings: DatevSettings): string {
  const formatDate = (date = fiscalYearStart): string => date.replaceAll('-', '');
  const fields = {
    format: '"EXTF";700;21;"Buchungsstapel";13',
    createdAt: format(createdAt, 'yyyyMMddHHmmssSSS'),
    importedAt: '',
    origin: '"RE"',
    exportedBy: '"Wimpel"',
    importedBy: '""',
    adviserNumber: settings.adviserNumber,
    clientNumber: settings.clientNumber,
    fiscalYearStart: formatDate(fiscalYearStart),
    accountLength: getAccountLength(settings.accounts),
    periodStart: formatDate(bookings[0]?.date),
    periodEnd: formatDate(bookings.at(-1)?.date),
    description: quoteText(description, MAX_DESCRIPTION_LENGTH),
    initials: '""',
    bookingType: 1,
    purpose: 0,
    isLocked: 0,
    currency: '"EUR"',
    fields23To26: ';"";;',
    chart: quoteText(settings.chart),
    fields28To31: ';;"";""',
  };
  return Object.values(fields).join(';');
}

function formatBooking(booking: CashBooking, { accounts, chart, hasAutomaticAccounts }: DatevSettings): string {
  const values: Record<string, string | null | undefined> = {
    'Umsatz (ohne Soll/Haben-Kz)': formatPlainAmount(Math.abs(booking.amountCents), 'de'),
    'Soll/Haben-Kennzeichen': booking.amountCents > 0 ? 'S' : 'H',
    Konto: accounts.cash,
    'Gegenkonto (ohne BU-Schlüssel)': accounts[booking.contraAccount],
    'BU-Schlüssel': hasAutomaticAccounts ? null : TAX_KEY_BY_ACCOUNT[booking.contraAccount],
    Belegdatum: format(parseISO(booking.date), 'ddMM'),
    'Belegfeld 1': booking.documentNumber,
    Buchungstext: booking.text,
    'KOST1 - Kostenstelle': chart === '42' ? COMMERCIAL_SPHERE : null,
    // An empty field would lock the batch against corrections.
    Festschreibung: '0',
  };
  return BOOKING_COLUMNS.map(([heading, type]) => {
    const value = values[heading] ?? '';
    return type === 'text' ? quoteText(value, MAX_TEXT_LENGTH) : value;
  }).join(';');
}

/** Returns the text of an EXTF 700 booking batch in format 13. */
export function formatBatch(batch: Batch, settings: DatevSettings): string {
  const lines = [
    formatHeader(batch, settings),
    BOOKING_COLUMNS.map(([heading]) => heading).join(';'),
    ...batch.bookings.map((booking) => formatBooking(booking, settings)),
  ];
  return lines.join(LINE_END) + LINE_END;
}
