import type { Club } from '@wimpel/domain/accounts/accountSettings';
import { html, type Html } from '@wimpel/domain/documents/html';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import { calculateAverageBill, calculateResult } from '@wimpel/domain/reports/figures';
import type { Overview } from '@wimpel/domain/reports/report';
import { formatCell, toCountCell, toMoneyCell, type Cell, type ReportTable } from '@wimpel/domain/reports/reportTable';
import { compact } from 'es-toolkit';
import { LIGHT_PALETTE } from '@/constants/theme';
import type { PdfDocument } from '@/types/adapters';
import type { ReportWording } from '@/types/reportWording';
import type { Chapter } from '@/utils/reports/buildChapters';
import { createPdfDocument, renderDocumentHeader } from './createPdfDocument';
import { renderBarCharts } from './renderBarCharts';

/** A table up to this length is never split across pages. */
const MAX_UNBROKEN_ROW_COUNT = 16;

const { blue, green, amber, red } = LIGHT_PALETTE.tones;

const CSS = `
  table { font-size: 9pt; }
  th, td { padding: 3pt 6pt; }
  th { background: ${LIGHT_PALETTE.inset}; font-size: 8pt; }
  th.number { white-space: normal; }
  .headlines { display: flex; gap: 8pt; }
  .headline { flex: 1; padding: 10pt; border-radius: 8pt; background: ${blue.tint}; color: ${blue.text}; white-space: nowrap; }
  .headline b { display: block; font-size: 16pt; }
  .headline.gain { background: ${green.tint}; color: ${green.text}; }
  .headline.loss { background: ${red.tint}; color: ${red.text}; }
  .warning { padding: 6pt 10pt; border-radius: 6pt; background: ${amber.tint}; color: ${amber.text}; }
  .half:nth-child(odd) { padding-right: 8pt; }
  .half:nth-child(even) { padding-left: 8pt; }
  .half { display: inline-block; width: 50%; vertical-align: top; }
  .unbroken, figure { break-inside: avoid; }
  .note { margin: 4pt 0 0; font-size: 8pt; }
  figure { margin: 0 0 10pt; }
  figcaption { display: flex; align-items: center; gap: 8pt; }
  .unit { flex: 1; }
  .badge { padding: 2pt 8pt; border-radius: 10pt; background: ${blue.tint}; color: ${blue.text}; font-weight: 600; }
  .legend i { display: inline-block; width: 7pt; height: 7pt; margin-right: 4pt; border-radius: 50%; }
`;

interface ReportDocument {
  club: Club;
  scopeName: string;
  /** The days that the report covers, unless `scopeName` states them. */
  dates?: string;
  overview: Overview;
  chapters: Chapter[];
}

function renderHeadlines({ totals, costs }: Overview, { t, language }: ReportWording): Html {
  const resultCents = calculateResult(totals.revenueCents, costs);
  const renderHeadline = (label: string, cell: Cell, className = ''): Html =>
    html`<div class="headline ${className}">${label} <b>${formatCell(cell, language)}</b></div>`;
  return html`<div class="headlines">
    ${renderHeadline(t('reports.labels.revenue'), toMoneyCell(totals.revenueCents), 'gain')}
    ${renderHeadline(t('reports.labels.orders'), toCountCell(totals.orderCount))}
    ${renderHeadline(t('reports.labels.averageBill'), toMoneyCell(calculateAverageBill(totals)))}
    ${renderHeadline(t('reports.labels.result'), toMoneyCell(resultCents), resultCents < 0 ? 'loss' : 'gain')}
  </div>`;
}

function renderTable(
  { title, columns, rows, note }: ReportTable,
  isHalfWidth: boolean,
  { language }: ReportWording,
): Html {
  const getClassName = (index: number): string => (typeof rows[0]?.[index] === 'string' ? '' : 'number');
  const renderRow = (row: Cell[]): Html =>
    html`<tr>
      ${row.map((cell, index) => html`<td class="${getClassName(index)}">${formatCell(cell, language)}</td>`)}
    </tr>`;
  return html`<section class="${isHalfWidth && 'half'} ${rows.length <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${columns.map((column, index) => html`<th class="${getClassName(index)}">${column}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
    ${note && html`<p class="note muted">${note}</p>`}
  </section>`;
}

function renderChapter({ chartGroup, tables }: Chapter, wording: ReportWording): Html {
  const [firstChart, ...otherCharts] = renderBarCharts(chartGroup?.charts ?? [], wording);
  const filledTables = tables.filter((table) => table.rows.length > 0);
  const narrowTables = filledTables.filter((table) => table.columns.length === 2);
  const isHalfWidth = (table: ReportTable): boolean => narrowTables.length > 1 && narrowTables.includes(table);
  return html`${
      firstChart &&
      html`<div class="unbroken">
        <h2>${chartGroup?.title}</h2>
        ${firstChart}
      </div>`
    }
    ${otherCharts}
    <div>${filledTables.map((table) => renderTable(table, isHalfWidth(table), wording))}</div>`;
}

export function createReportPdf(
  { club, scopeName, dates, overview, chapters }: ReportDocument,
  wording: ReportWording,
): PdfDocument {
  const { t, language } = wording;
  const title = t('reports.export.documentTitle', { name: scopeName });
  const createdAt = t('reports.export.createdAt', {
    time: formatDateTime(overview.createdAt, overview.timeZone, language),
  });
  const count = overview.unreachableDeviceCount;
  const body = html`${renderDocumentHeader(title, compact([club.name, dates, createdAt]).join(' · '))}
  ${count > 0 && html`<p class="warning">${t('reports.unsent', { count })}</p>`} ${renderHeadlines(overview, wording)}
  ${chapters.map((chapter) => renderChapter(chapter, wording))}`;
  return createPdfDocument({ title, body, css: CSS });
}
