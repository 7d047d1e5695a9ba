import { html, type Html } from '@wimpel/domain/documents/html';
import type { ReceiptLayout, ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ShiftReportLayout } from '@wimpel/domain/shifts/buildShiftReportLayout';
import type { PdfDocument } from '@/types/adapters';
import { createPdfDocument, renderDocumentHeader } from './createPdfDocument';
import { renderQrCode } from './renderQrCode';

const STATEMENT_CSS = `
  table { margin-top: 6pt; }
  .total td { border-top: 1pt solid; border-bottom: 0; font-weight: 700; }
  .notes { margin-top: 14pt; }
  .fiscal { display: flex; align-items: flex-start; gap: 12pt; margin-top: 14pt; font-size: 8pt; break-inside: avoid; }
  .fiscal table { flex: 1; margin-top: 0; }
  .fiscal th { width: 34mm; font-weight: 400; }
  .fiscal td { word-break: break-all; }
  .qr-code { width: 42mm; }
`;

type StatementLayout = Pick<ShiftReportLayout, 'title' | 'subtitle' | 'sellerName' | 'details' | 'notes'>;

function renderTable(rows: ReceiptRow[], totalRow: ReceiptRow | null = null): Html {
  const renderRow = ({ label, amount }: ReceiptRow, className: string): Html =>
    html`<tr class="${className}">
      <td>${label}</td>
      <td class="number">${amount}</td>
    </tr>`;
  return html`<table>
    ${rows.map((row) => renderRow(row, ''))} ${totalRow && renderRow(totalRow, 'total')}
  </table>`;
}

function createStatement(
  { title, subtitle, sellerName, details, notes }: StatementLayout,
  content: Html[],
  footer: Html | null = null,
): PdfDocument {
  const renderLines = (lines: string[]): Html[] => lines.map((line) => html`<div class="muted">${line}</div>`);
  return createPdfDocument({
    title: `${title} ${subtitle}`,
    css: STATEMENT_CSS,
    body: html`${renderDocumentHeader(title, subtitle)} <strong>${sellerName}</strong> ${renderLines(details)}
      ${content}
      <div class="notes">${renderLines(notes)}</div>
      ${footer}`,
  });
}

async function renderFiscalData({ fiscalRows, qrCode }: ReceiptLayout): Promise<Html> {
  const rows = fiscalRows.map(
    ({ label, amount }) =>
      html`<tr>
        <th>${label}</th>
        <td>${amount}</td>
      </tr>`,
  );
  return html`<div class="fiscal">
    <table>
      ${rows}
    </table>
    ${qrCode && html`<div class="qr-code">${await renderQrCode(qrCode)}</div>`}
  </div>`;
}

export async function createReceiptPdf(layout: ReceiptLayout): Promise<PdfDocument> {
  return createStatement(
    { ...layout, details: [...layout.sellerDetails, layout.issuedAt] },
    [renderTable(layout.itemRows, layout.totalRow), renderTable([...layout.paymentRows, ...layout.vatRows])],
    await renderFiscalData(layout),
  );
}

export function createShiftReportPdf(layout: ShiftReportLayout): PdfDocument {
  const sections = layout.sections.flatMap(({ title, rows, totalRow }) => [
    html`<h2>${title}</h2>`,
    renderTable(rows, totalRow),
  ]);
  return createStatement(layout, sections);
}
