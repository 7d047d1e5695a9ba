import type { ReceiptLayout, ReceiptRow } from '../receipts/buildReceiptLayout';
import type { ShiftReportLayout } from '../shifts/buildShiftReportLayout';
import { RULE, type PrintBlock } from './PrintBlock';

function buildRows(rows: ReceiptRow[], isBold = false): PrintBlock[] {
  return rows.map(({ label, amount }) => ({ type: 'row', label, amount, isBold }));
}

function buildCaptions(lines: string[]): PrintBlock[] {
  return lines.map((text) => ({ type: 'text', text, isCentered: true }));
}

function buildTitle(text: string): PrintBlock {
  return { type: 'text', text, size: 'tall', isBold: true, isCentered: true };
}

function joinSections(sections: PrintBlock[][]): PrintBlock[] {
  return sections
    .filter((blocks) => blocks.length > 0)
    .flatMap((blocks, index) => (index > 0 ? [RULE, ...blocks] : blocks));
}

export function buildReceiptBlocks(layout: ReceiptLayout): PrintBlock[] {
  return joinSections([
    [buildTitle(layout.sellerName), ...buildCaptions(layout.sellerDetails)],
    buildCaptions([layout.title, layout.subtitle, layout.issuedAt]),
    buildRows(layout.itemRows),
    [...buildRows([layout.totalRow], true), ...buildRows(layout.paymentRows)],
    buildRows(layout.vatRows),
    buildRows(layout.fiscalRows),
    layout.qrCode ? [{ type: 'qrCode', data: layout.qrCode }] : [],
    buildCaptions(layout.notes),
  ]);
}

export function buildShiftReportBlocks(layout: ShiftReportLayout): PrintBlock[] {
  return joinSections([
    [buildTitle(layout.title), ...buildCaptions([layout.subtitle, layout.sellerName, ...layout.details])],
    ...layout.sections.map(({ title, rows, totalRow }): PrintBlock[] => [
      { type: 'text', text: title, isBold: true },
      ...buildRows(rows),
      ...buildRows(totalRow ? [totalRow] : [], true),
    ]),
    buildCaptions(layout.notes),
  ]);
}
