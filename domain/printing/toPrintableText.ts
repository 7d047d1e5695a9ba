import type { CodePage } from './printer';

/** Typographic characters that phone keyboards and formatters insert and that some code pages lack. */
const REPLACEMENTS: [RegExp, string][] = [
  [/[‐-―−]/g, '-'],
  [/[‘’‚]/g, "'"],
  [/[“”„]/g, '"'],
  [/…/g, '...'],
  [/×/g, 'x'],
  [/→/g, '->'],
  [/\u00A7/g, 'Par.'],
  // The PC code pages store these symbols in the bytes of control characters: an arrow would become ESC.
  [/[☺☻♥♦♣♠•◘○◙♂♀♪♫☼►◄↕‼¶▬↨↑↓←∟↔▲▼⌂]/g, '?'],
];

const FLAG_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** Combining marks, skin tones, tags, and whatever a zero-width joiner attaches to the preceding character. */
const MODIFIER_PATTERN = /\u200D.|[\p{M}\p{Cf}]|[\u{1F3FB}-\u{1F3FF}]/gu;
const SURROGATE_PAIR_PATTERN = /[\u{10000}-\u{10FFFF}]/gu;

/**
 * Removes control characters, which a printer would execute. The encoder prints one `?` per UTF-16 code unit that
 * `codePage` lacks, so each emoji is first reduced to one code unit.
 */
export function toPrintableText(text: string, codePage: CodePage): string {
  let printable = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(FLAG_PATTERN, '?')
    .replace(MODIFIER_PATTERN, '')
    .replace(SURROGATE_PAIR_PATTERN, '?');
  for (const [pattern, replacement] of REPLACEMENTS) printable = printable.replace(pattern, replacement);
  return codePage === 'cp437' ? printable.replace(/€/g, 'EUR') : printable;
}
