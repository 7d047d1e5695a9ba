import { accountKindSchema, type AccountKind } from '@wimpel/domain/fiscal/datevSettings';
import {
  BUSINESS_CASES,
  VAT_KEYS,
  VAT_RATE_BY_KEY,
  type BusinessCase,
  type FiscalLine,
} from '@wimpel/domain/fiscal/fiscalTransaction';
import type { FiscalRecord } from '@wimpel/domain/fiscal/listTransactions';
import { getRegisterCode } from '@wimpel/domain/registers/registerState';
import { compact, sortBy } from 'es-toolkit';
import { loadCashJournal } from '../../fiscal/loadJournal';
import type { Closing } from '../assignClosings';
import { createTimeFormatter } from '../createTimeFormatter';
import type { ExportPlan } from '../loadExportPlan';
import { readClosing, type ExportEntry } from '../readClosing';

/** The other business cases go to the revenue account of their VAT rate. */
const ACCOUNT_BY_CASE: Partial<Record<BusinessCase, AccountKind>> = {
  staffTip: 'staffTips',
  tipPayout: 'staffTips',
  float: 'cashTransit',
  safeTransfer: 'cashTransit',
  purchase: 'purchases',
  otherIncome: 'otherIncome',
  otherExpense: 'otherExpense',
  cashDifference: 'cashSurplus',
};

/** A booking between the cash account and `contraAccount`. */
export interface CashBooking {
  /** The calendar day in the club's time zone, as `yyyy-MM-dd`. */
  date: string;
  /** The register code and the closing number. */
  documentNumber: string;
  text: string;
  contraAccount: AccountKind;
  /** Positive if cash came in. */
  amountCents: number;
}

function getContraAccount({ businessCase, vatKey }: FiscalLine, record: FiscalRecord): AccountKind {
  const account = ACCOUNT_BY_CASE[businessCase];
  if (account) return account;
  if (vatKey === VAT_KEYS.standard) return 'standardRevenue';
  if (vatKey === VAT_KEYS.reduced) return 'reducedRevenue';
  return record.type === 'receipt' && record.seller.isSmallBusiness ? 'smallBusinessRevenue' : 'exemptRevenue';
}

function getBookingText({ businessCase, vatKey }: FiscalLine, { record, transaction }: ExportEntry): string {
  const rate = VAT_RATE_BY_KEY[vatKey];
  const words = compact([
    transaction.reversedId && 'Storno',
    BUSINESS_CASES[businessCase].name,
    rate > 0 && `${rate} %`,
  ]);
  return record.type === 'cashBookEntry' ? `${words.join(' ')}: ${record.reason}` : words.join(' ');
}

/** Returns one booking per day, text and account. */
async function listClosingBookings(plan: ExportPlan, closing: Closing): Promise<CashBooking[]> {
  const formatTime = createTimeFormatter(plan.club.timeZone);
  const documentNumber = `${getRegisterCode(closing.registerId)}-${closing.number}`;
  const cashRecords = closing.records.filter((record) => record.shiftId !== null);
  const bookings = new Map<string, CashBooking>();

  for await (const { entries } of readClosing(plan, { ...closing, records: cashRecords }, loadCashJournal)) {
    for (const entry of entries) {
      // All counts of a shift share one date, so that they add up to one difference.
      const { createdAt } = entry.record.type === 'shiftClosing' ? closing : entry.record;
      const date = formatTime(createdAt).slice(0, 'yyyy-MM-dd'.length);
      for (const line of entry.transaction.lines) {
        const text = getBookingText(line, entry);
        const contraAccount = getContraAccount(line, entry.record);
        const key = `${date}/${contraAccount}/${text}`;
        const amountCents = (bookings.get(key)?.amountCents ?? 0) + line.qty * line.unitCents;
        bookings.set(key, { date, documentNumber, text, contraAccount, amountCents });
      }
    }
  }

  return [...bookings.values()]
    .filter((booking) => booking.amountCents !== 0)
    .map((booking) =>
      booking.contraAccount === 'cashSurplus' && booking.amountCents < 0
        ? { ...booking, contraAccount: 'cashShortage' }
        : booking,
    );
}

/** Returns the bookings of all closings, by date. */
export async function listBookings(plan: ExportPlan): Promise<CashBooking[]> {
  const bookings: CashBooking[] = [];
  for (const closing of plan.closings) bookings.push(...(await listClosingBookings(plan, closing)));
  return sortBy(bookings, ['date']);
}

export function listUsedAccounts(bookings: CashBooking[]): AccountKind[] {
  const contraAccounts = new Set(bookings.map((booking) => booking.contraAccount));
  return accountKindSchema.options.filter((kind) => kind === 'cash' || contraAccounts.has(kind));
}
