import { createFileName } from '@wimpel/domain/documents/createFileName';
import { html, Html } from '@wimpel/domain/documents/html';
import { BRAND, LIGHT_PALETTE } from '@/constants/theme';
import type { PdfDocument } from '@/types/adapters';

export const PAGE_MARGIN_POINTS = 36;

const { text, muted, border } = LIGHT_PALETTE;

const BASE_CSS = `
  @page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${text}; font: 10pt/1.35 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
  header { margin-bottom: 14pt; padding-bottom: 8pt; border-bottom: 2pt solid ${BRAND.primary}; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 16pt 0 6pt; font-size: 13pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 6pt; border-bottom: 0.5pt solid ${border}; text-align: left; vertical-align: top; }
  th, .muted { color: ${muted}; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
`;

interface DocumentContent {
  /** Also names the file. */
  title: string;
  body: Html;
  css?: string;
}

export function renderDocumentHeader(title: string, subtitle: string): Html {
  return html`<header>
    <h1>${title}</h1>
    <div class="muted">${subtitle}</div>
  </header>`;
}

/** Wraps `body` in an A4 page with the styles that all of the app's PDFs share. */
export function createPdfDocument({ title, body, css = '' }: DocumentContent): PdfDocument {
  const styles = new Html(`<style>${BASE_CSS}${css}</style>`);
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { fileName: createFileName(title, 'pdf'), html: page.markup };
}
