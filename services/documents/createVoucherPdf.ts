import { html } from '@wimpel/domain/documents/html';
import { chunk } from 'es-toolkit';
import { BRAND, LIGHT_PALETTE } from '@/constants/theme';
import type { PdfDocument } from '@/types/adapters';
import { createPdfDocument } from './createPdfDocument';
import { renderQrCode } from './renderQrCode';

const VOUCHERS_PER_PAGE = 10;

const VOUCHER_CSS = `
  .page { display: grid; grid-template-columns: 1fr 1fr; }
  .page + .page { break-before: page; }
  .voucher { display: flex; align-items: center; gap: 4pt; min-width: 0; height: 50mm; padding: 10pt 8pt 10pt 14pt;
    border: 0.5pt dashed ${LIGHT_PALETTE.muted}; overflow: hidden; }
  .text { flex: 1; min-width: 0; }
  .value { color: ${BRAND.primary}; font-size: 26pt; font-weight: 700; line-height: 1.2; }
  .small { margin-top: 3pt; font-size: 7.5pt; }
  .code { flex: none; width: 33mm; font: 700 10pt Menlo, monospace; text-align: center; }
`;

interface VoucherSheet {
  name: string;
  value: string;
  issuer: string;
  terms: string;
  codes: string[];
}

/** Returns A4 pages of vouchers to cut out, each with its code as text and as a QR code. */
export async function createVoucherPdf({ name, value, issuer, terms, codes }: VoucherSheet): Promise<PdfDocument> {
  const vouchers = await Promise.all(
    codes.map(
      async (code) =>
        html`<div class="voucher">
          <div class="text">
            <div class="value">${value}</div>
            <strong>${name}</strong>
            <div class="small">${issuer}</div>
            <div class="small muted">${terms}</div>
          </div>
          <div class="code">
            ${await renderQrCode(code)}
            <div>${code}</div>
          </div>
        </div>`,
    ),
  );
  const pages = chunk(vouchers, VOUCHERS_PER_PAGE).map((page) => html`<div class="page">${page}</div>`);
  return createPdfDocument({ title: name, css: VOUCHER_CSS, body: html`${pages}` });
}
