import { compact, isEqual } from 'es-toolkit';
import type { Language } from '../accounts/authSchemas';
import { formatDateTime } from '../formatting/formatDates';
import { formatMoney } from '../formatting/formatMoney';
import { formatSellerDetails, type ReceiptRow } from '../receipts/buildReceiptLayout';
import { RECEIPT_LABELS } from '../receipts/receiptLabels';
import { getRegisterCode } from '../registers/registerState';
import type { ShiftClosing } from './shiftRecords';
import { SHIFT_REPORT_LABELS } from './shiftReportLabels';
import type { ShiftSummary } from './shiftSummary';
import { calculateExpectedCash, calculateTakings, type ShiftTotals } from './shiftTotals';

export interface ShiftReportSection<Row = ReceiptRow> {
  title: string;
  rows: Row[];
  totalRow: Row | null;
}

/** A closing report, or the interim report of an open shift, as formatted text for screen, paper and PDF. */
export interface ShiftReportLayout {
  title: string;
  /** Register and person. */
  subtitle: string;
  sellerName: string;
  details: string[];
  sections: ShiftReportSection[];
  notes: string[];
}

interface ReportOptions {
  language: Language;
  getUserName: (userId: string | null) => string;
  /** Used while the shift is open. A closing has its own copy. */
  currentMasterData: Pick<ShiftClosing, 'seller' | 'festivalName'>;
}

type AmountRow = [label: string, cents: number];
type AmountSection = ShiftReportSection<AmountRow>;

function buildCashSections(floatCents: number, totals: ShiftTotals, language: Language): AmountSection[] {
  const labels = SHIFT_REPORT_LABELS[language];
  const takingsCents = calculateTakings(totals);
  const takingsRows: AmountRow[] = [
    [labels.sold, totals.soldCents],
    [labels.reversed, -totals.reversedCents],
    [labels.discounts, -totals.discountCents],
    [labels.depositTaken, totals.depositTakenCents],
    [labels.depositReturned, -totals.depositReturnedCents],
  ];
  const cashRows: AmountRow[] = [
    [labels.float, floatCents],
    [labels.takings, takingsCents],
    [labels.tips, totals.tipCents],
    [labels.cashIn, totals.cashInCents],
    [labels.cashOut, -totals.cashOutCents],
  ];
  return [
    { title: labels.takings, rows: takingsRows, totalRow: [RECEIPT_LABELS[language].total, takingsCents] },
    { title: labels.cash, rows: cashRows, totalRow: [labels.expected, calculateExpectedCash(floatCents, totals)] },
  ];
}

function buildClosingSections({ shift, totals, closing }: ShiftSummary, language: Language): AmountSection[] {
  if (!closing) return [];
  const labels = SHIFT_REPORT_LABELS[language];
  const closedCents = calculateExpectedCash(shift.floatCents, closing.totals);
  const denominationRows = closing.denominationCounts.map(({ count, valueCents }): AmountRow => [
    `${count} × ${formatMoney(valueCents, language, { isCompact: true })}`,
    count * valueCents,
  ]);
  const countSection: AmountSection = {
    title: labels.count,
    rows: [...denominationRows, [labels.counted, closing.countedCents]],
    totalRow: [labels.difference, closing.countedCents - closedCents],
  };
  if (isEqual(totals, closing.totals)) return [countSection];

  const expectedCents = calculateExpectedCash(shift.floatCents, totals);
  const rows: AmountRow[] = [
    [labels.lateAmount, expectedCents - closedCents],
    [labels.newExpected, expectedCents],
  ];
  return [
    countSection,
    { title: labels.afterClosing, rows, totalRow: [labels.newDifference, closing.countedCents - expectedCents] },
  ];
}

function buildVatSections(totals: ShiftTotals, language: Language): AmountSection[] {
  const rows = [
    { rate: 19, grossCents: totals.standardRateGrossCents, vatCents: totals.standardRateVatCents },
    { rate: 7, grossCents: totals.reducedRateGrossCents, vatCents: totals.reducedRateVatCents },
    { rate: 0, grossCents: totals.zeroRateGrossCents, vatCents: 0 },
  ]
    .filter(({ grossCents }) => grossCents !== 0)
    .map(({ rate, grossCents, vatCents }): AmountRow => [
      RECEIPT_LABELS[language].formatVat(rate, formatMoney(grossCents, language)),
      vatCents,
    ]);
  return rows.length === 0 ? [] : [{ title: SHIFT_REPORT_LABELS[language].vat, rows, totalRow: null }];
}

/** The figures of a closing never change. What arrived after it gets a section of its own. */
export function buildShiftReportLayout(
  summary: ShiftSummary,
  { language, getUserName, currentMasterData }: ReportOptions,
): ShiftReportLayout {
  const { shift, closing } = summary;
  const { seller, festivalName } = closing ?? currentMasterData;
  const { totals } = closing ?? summary;
  const labels = SHIFT_REPORT_LABELS[language];
  const formatRow = ([label, cents]: AmountRow): ReceiptRow => ({ label, amount: formatMoney(cents, language) });
  const formatEvent = (label: string, timestamp: string, userId: string | null): string =>
    `${label}: ${formatDateTime(timestamp, seller.timeZone, language)} · ${getUserName(userId)}`;
  const sections = [
    ...buildCashSections(shift.floatCents, totals, language),
    ...buildClosingSections(summary, language),
    ...(seller.isSmallBusiness ? [] : buildVatSections(totals, language)),
  ];

  return {
    title: closing ? `${labels.closingReport} ${shift.number}` : labels.interimReport,
    subtitle: `${RECEIPT_LABELS[language].register} ${getRegisterCode(shift.registerId)} · ${getUserName(shift.userId)}`,
    sellerName: seller.name,
    details: compact([
      ...formatSellerDetails(seller, language),
      festivalName,
      formatEvent(labels.opened, shift.openedAt, shift.userId),
      closing && formatEvent(labels.closed, closing.createdAt, closing.authorId),
    ]),
    sections: sections.map(({ title, rows, totalRow }) => ({
      title,
      rows: rows.map(formatRow),
      totalRow: totalRow && formatRow(totalRow),
    })),
    notes: compact([
      closing?.isRemote && labels.closedRemotely,
      seller.isSmallBusiness && RECEIPT_LABELS[language].smallBusiness,
      `${labels.receipts}: ${totals.receiptCount} · Wimpel ${shift.softwareVersion}`,
    ]),
  };
}
