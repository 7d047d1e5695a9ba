import { html, type Html } from '@wimpel/domain/documents/html';
import type { TableCard, TableCardFormat } from '@wimpel/domain/guests/tableCards';
import { chunk, range } from 'es-toolkit';
import { BRAND, LIGHT_PALETTE } from '@/constants/theme';
import type { PdfDocument } from '@/types/adapters';
import { createPdfDocument } from './createPdfDocument';
import { renderQrCode } from './renderQrCode';

const FLAT_CARDS_PER_PAGE = 4;
const PENNANT_COUNT = 15;
const PENNANT_WIDTH = 10;
const MARK_LINE = `0.5pt dashed ${LIGHT_PALETTE.muted}`;

const CARD_CSS = `
  /* The padding puts the fold in the middle of the sheet. */
  .page { display: grid; grid-auto-rows: 128mm; padding-top: 7.8mm; }
  .page + .page { break-before: page; }
  .card { display: flex; flex-direction: column; min-width: 0; padding: 4mm; text-align: center; overflow: hidden; }
  .card > svg { flex: none; }
  .content { flex: 1; display: flex; align-items: center; justify-content: space-evenly; }
  .table-label { font-size: 1.6em; font-weight: 600; }
  .table-number { color: ${BRAND.primary}; font-size: 11em; font-weight: 700; line-height: 1; letter-spacing: -0.03em; }
  .table:only-child { font-size: 1.3em; }
  .code { font-weight: 600; }
  .code svg { display: block; margin: 0 auto; }
  .folded { font-size: 13pt; }
  .folded .card:first-child { transform: rotate(180deg); }
  .folded .card:last-child { border-top: ${MARK_LINE}; }
  .folded .code { width: 62mm; }
  .flat { grid-template-columns: 1fr 1fr; font-size: 8.5pt; }
  .flat .card { border: ${MARK_LINE}; }
  .flat .content { flex-direction: column; }
  .flat .table-number { font-size: 9em; }
  .flat .code svg { width: 44mm; }
`;

function renderPennants(): Html {
  const width = PENNANT_COUNT * PENNANT_WIDTH;
  const pennants = range(PENNANT_COUNT).map((index) => {
    const color = BRAND.pennantsOnCard[index % BRAND.pennantsOnCard.length];
    return html`<path d="M${index * PENNANT_WIDTH + 1} 1h8l-4 9z" fill="${color}" />`;
  });
  return html`<svg viewBox="0 0 ${width} 11">
    ${pennants}
    <path d="M0 1H${width}" stroke="${LIGHT_PALETTE.muted}" stroke-width="0.3" />
  </svg>`;
}

async function renderCard({
  festivalName,
  clubName,
  tableLabel,
  tableNo,
  url,
  instructions,
}: TableCard): Promise<Html> {
  const code =
    url &&
    html`<div class="code">${await renderQrCode(url)}${instructions.map((line) => html`<div>${line}</div>`)}</div>`;
  return html`<div class="card">
    ${renderPennants()}
    <div class="content">
      <div class="table">
        <div class="table-label muted">${tableLabel}</div>
        <div class="table-number">${tableNo}</div>
      </div>
      ${code}
    </div>
    <strong>${festivalName}</strong>
    <div class="muted">${clubName}</div>
  </div>`;
}

/** A folded card fills a page and shows its table on both sides. Dashed lines mark the fold or the cuts. */
export async function createTableCardsPdf(
  title: string,
  cards: TableCard[],
  format: TableCardFormat,
): Promise<PdfDocument> {
  const faces = await Promise.all(cards.map(renderCard));
  const facesByPage = format === 'folded' ? faces.map((face) => [face, face]) : chunk(faces, FLAT_CARDS_PER_PAGE);
  const pages = facesByPage.map((pageFaces) => html`<div class="page ${format}">${pageFaces}</div>`);
  return createPdfDocument({ title, css: CARD_CSS, body: html`${pages}` });
}
