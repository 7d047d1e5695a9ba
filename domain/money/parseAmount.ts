export type AmountError = 'invalidAmount' | 'ambiguousAmount';
export type ParsedAmount = { cents: number } | { error: AmountError };

/** Each pattern captures the euros, with any grouping separators, and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** `1.234` is 1,234 euros in German and about 1.23 euros in English. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a typed euro amount in German or English notation, such as `3,5`, `3.50` or `1.234,50 €`. */
export function parseAmount(text: string): ParsedAmount {
  const signedText = text
    .replace(/€|euro?/gi, '')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([.,+-]) ?/g, '$1')
    .trim()
    .replace(/([.,])-+$/, '$1');
  const digits = signedText.replace(/^[+-]/, '');
  if (AMBIGUOUS_PATTERN.test(digits)) return { error: 'ambiguousAmount' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match) return { error: 'invalidAmount' };

  const [, euros = '', decimals = ''] = match;
  const cents = Number(euros.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  return { cents: signedText.startsWith('-') ? 0 - cents : cents };
}
