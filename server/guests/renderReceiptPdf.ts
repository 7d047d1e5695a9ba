import { buffer } from 'node:stream/consumers';
import type { ReceiptLayout, ReceiptRow } from '@wimpel/domain/receipts/buildReceiptLayout';
import PdfDocument from 'pdfkit';
import { toBuffer as renderQrCode } from 'qrcode';

// Inter covers Latin, Greek and Cyrillic. Any other character is drawn as a box.
const REGULAR_FONT = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD_FONT = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const MARGIN_POINTS = 40;
const COLUMN_GAP_POINTS = 12;
const QR_CODE_POINTS = 130;
const MAX_AMOUNT_WIDTH_RATIO = 0.65;

function ensureSpace(document: PDFKit.PDFDocument, heightPoints: number): void {
  if (document.y + heightPoints > document.page.maxY()) document.addPage();
}

function drawRows(document: PDFKit.PDFDocument, rows: ReceiptRow[]): void {
  const rowWidth = document.page.width - 2 * MARGIN_POINTS;
  for (const { label, amount } of rows) {
    const amountWidth = Math.min(document.widthOfString(amount) + COLUMN_GAP_POINTS, rowWidth * MAX_AMOUNT_WIDTH_RATIO);
    const labelOptions = { width: rowWidth - amountWidth };
    const amountOptions = { width: amountWidth, align: 'right' } as const;
    const height = Math.max(
      document.heightOfString(label, labelOptions),
      document.heightOfString(amount, amountOptions),
    );
    ensureSpace(document, height);

    const top = document.y;
    document.text(label, MARGIN_POINTS, top, labelOptions);
    document.text(amount, MARGIN_POINTS + labelOptions.width, top, amountOptions);
    document.x = MARGIN_POINTS;
    document.y = top + height;
  }
  document.moveDown(0.6);
}

function drawLines(document: PDFKit.PDFDocument, lines: string[]): void {
  document.font(REGULAR_FONT, 9).text(lines.join('\n')).moveDown();
}

export async function renderReceiptPdf(layout: ReceiptLayout): Promise<Buffer> {
  const document = new PdfDocument({
    size: 'A5',
    margin: MARGIN_POINTS,
    font: REGULAR_FONT,
    info: { Title: layout.title },
  });

  document.lineGap(3).font(BOLD_FONT, 18).text(layout.title);
  drawLines(document, [layout.subtitle, layout.issuedAt]);
  document.font(BOLD_FONT, 11).text(layout.sellerName);
  drawLines(document, layout.sellerDetails);
  drawRows(document.font(REGULAR_FONT, 10), layout.itemRows);
  drawRows(document.font(BOLD_FONT, 13), [layout.totalRow]);
  drawRows(document.font(REGULAR_FONT, 10), layout.paymentRows);
  drawRows(document.font(REGULAR_FONT, 9), [...layout.vatRows, ...layout.fiscalRows]);
  drawLines(document, layout.notes);
  if (layout.qrCode) {
    ensureSpace(document, QR_CODE_POINTS);
    document.image(await renderQrCode(layout.qrCode), { width: QR_CODE_POINTS });
  }

  document.end();
  return buffer(document);
}
