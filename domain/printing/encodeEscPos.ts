import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PrintBlock, TextSize } from './PrintBlock';
import type { PrintJob } from './printProtocol';
import { toPrintableText } from './toPrintableText';

type PaperFormat = Pick<PrintJob, 'columnCount' | 'codePage'>;

const SCALE_BY_SIZE: Record<TextSize, [width: number, height: number]> = {
  normal: [1, 1],
  tall: [1, 2],
  large: [2, 2],
  huge: [6, 6],
};

/** Fits `-999x`. */
const PREFIX_WIDTH = 5;
/** A fiscal code has up to 77 modules, which at this size fit the 384 dots of 58 mm paper. */
const QR_MODULE_SIZE = 4;
/** Moves the last line past the tear bar of a model without a cutter. */
const TRAILING_LINE_COUNT = 3;
/** `GS V 66 0` */
const FEED_AND_CUT = [0x1d, 0x56, 0x42, 0x00];

function encodeRow(encoder: ReceiptPrinterEncoder, label: string, amount: string, columnCount: number): void {
  if (amount.length > columnCount / 2) {
    encoder.line(label).line(amount);
    return;
  }
  const amountWidth = amount.length + 1;
  encoder.table([{ width: columnCount - amountWidth }, { width: amountWidth, align: 'right' }], [[label, amount]]);
}

function encodeBlock(encoder: ReceiptPrinterEncoder, block: PrintBlock, { columnCount, codePage }: PaperFormat): void {
  const convertText = (text: string): string => toPrintableText(text, codePage);
  switch (block.type) {
    case 'text':
      encoder
        .align(block.isCentered ? 'center' : 'left')
        .size(...SCALE_BY_SIZE[block.size ?? 'normal'])
        .bold(block.isBold ?? false)
        .invert(block.isInverted ?? false)
        .line(convertText(block.text));
      break;
    case 'item':
      encoder
        .size(...SCALE_BY_SIZE[block.size])
        .bold(block.isBold ?? false)
        .table(
          [{ width: PREFIX_WIDTH, align: 'right', marginRight: 1 }, { width: columnCount - PREFIX_WIDTH - 1 }],
          [[block.prefix, convertText(block.text)]],
        );
      break;
    case 'row':
      encodeRow(encoder.bold(block.isBold ?? false), convertText(block.label), convertText(block.amount), columnCount);
      break;
    case 'rule':
      encoder.line('-'.repeat(columnCount));
      break;
    case 'qrCode':
      encoder.align('center').qrcode(block.data, { model: 2, size: QR_MODULE_SIZE, errorlevel: 'm' });
      break;
  }
  encoder.align('left').size(1, 1).bold(false).invert(false);
}

export function encodeEscPos(blocks: PrintBlock[], format: PaperFormat): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', columns: format.columnCount, newline: '\n' });
  encoder.initialize().codepage(format.codePage);
  for (const block of blocks) encodeBlock(encoder, block, format);
  return Uint8Array.from([...encoder.newline(TRAILING_LINE_COUNT).encode(), ...FEED_AND_CUT]);
}
