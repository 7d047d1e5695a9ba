import { html, Html } from '@wimpel/domain/documents/html';
import type { ReceiptLayout, ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import { toString as renderQrCode } from 'qrcode';

function renderRows(rows: ReceiptRow[], variant: '' | 'total' | 'small'): Html | null {
  if (rows.length === 0) return null;
  const entries = rows.map(
    ({ label, amount }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${amount}</dd>
      </div>`,
  );
  return html`<dl class="rows ${variant}">${entries}</dl>`;
}

function renderLines(lines: string[]): Html {
  return html`<p class="small">${lines.map((line) => html`${line}<br />`)}</p>`;
}

export async function renderReceiptHtml(layout: ReceiptLayout): Promise<Html> {
  const qrCode = layout.qrCode && new Html(await renderQrCode(layout.qrCode, { type: 'svg' }));
  const sections = [
    html`<div><strong>${layout.sellerName}</strong>${renderLines(layout.sellerDetails)}</div>`,
    renderLines([layout.subtitle, layout.issuedAt]),
    renderRows(layout.itemRows, ''),
    renderRows([layout.totalRow], 'total'),
    renderRows(layout.paymentRows, ''),
    renderRows(layout.vatRows, 'small'),
    renderRows(layout.fiscalRows, 'small'),
    renderLines(layout.notes),
    qrCode && html`<div class="qr-code">${qrCode}</div>`,
  ];
  return html`${sections}`;
}
