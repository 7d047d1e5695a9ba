import { compact } from 'es-toolkit';
import type { Language } from '../accounts/authSchemas';
import { formatTime } from '../formatting/formatDates';
import { RULE, type PrintBlock } from './PrintBlock';
import type { Printer } from './printer';
import { SLIP_LABELS } from './slipLabels';
import type { KitchenContent, SlipLine } from './slipRecords';

interface KitchenContext {
  language: Language;
  timeZone: string;
  userName: string;
  issuedAt: string;
}

function buildHeading(text: string): PrintBlock {
  return { type: 'text', text, size: 'large', isBold: true, isCentered: true, isInverted: true };
}

function buildLineBlocks(line: SlipLine, kind: KitchenContent['kind'], language: Language): PrintBlock[] {
  const labels = SLIP_LABELS[language];
  const prefix = `${kind === 'cancellation' ? '-' : ''}${line.qty}x`;
  return compact<PrintBlock | false>([
    kind === 'change' && { type: 'text', text: line.isReplaced ? labels.oldLine : labels.newLine },
    { type: 'item', prefix, text: line.name, size: line.isReplaced ? 'normal' : 'tall', isBold: !line.isReplaced },
    line.note !== null && { type: 'item', prefix: '>', text: line.note, size: 'normal' },
    line.takeAway && { type: 'item', prefix: '>', text: labels.takeAway, size: 'normal', isBold: true },
  ]);
}

export function buildKitchenBlocks(
  { kind, tableNo, fromTableNo, guestCode, lines }: KitchenContent,
  { language, timeZone, userName, issuedAt }: KitchenContext,
): PrintBlock[] {
  const labels = SLIP_LABELS[language];
  const tableLabel = fromTableNo === null ? labels.table : labels.moveTables(fromTableNo);
  return compact<PrintBlock | false>([
    kind !== 'order' && buildHeading(labels[kind]),
    { type: 'text', text: tableLabel, size: 'tall', isCentered: true },
    { type: 'text', text: String(tableNo), size: 'huge', isBold: true, isCentered: true },
    guestCode !== null && { type: 'text', text: `${labels.guestOrder} ${guestCode}`, size: 'tall', isCentered: true },
    RULE,
    ...lines.flatMap((line) => buildLineBlocks(line, kind, language)),
    RULE,
    { type: 'row', label: userName, amount: formatTime(issuedAt, timeZone) },
  ]);
}

export function buildCopyBlocks(language: Language): PrintBlock[] {
  const labels = SLIP_LABELS[language];
  return [buildHeading(labels.copy), { type: 'text', text: labels.copyHint, isCentered: true }];
}

/** Shows whether the code page and the paper width are set correctly. */
export function buildTestBlocks({ name, host, port, language, columnCount }: Printer): PrintBlock[] {
  const labels = SLIP_LABELS[language];
  return [
    buildHeading(labels.test),
    { type: 'text', text: name, size: 'tall', isCentered: true },
    { type: 'text', text: `${host}:${port}`, isCentered: true },
    RULE,
    { type: 'text', text: labels.testCharacters },
    { type: 'text', text: 'ä ö ü Ä Ö Ü ß €', size: 'tall' },
    { type: 'text', text: labels.testWidth },
    { type: 'text', text: ''.padEnd(columnCount, '1234567890') },
  ];
}
