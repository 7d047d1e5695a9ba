/** Without 0, 1, I, L, O and U, which people confuse when they read a code aloud or type it. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** `getRandomInt` returns an integer from 0 up to, but excluding, its argument. */
export function createShortCode(length: number, getRandomInt: (max: number) => number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(getRandomInt(CODE_ALPHABET.length))).join('');
}

/** Makes `abcd-2345` and `ABCD 2345` equal. */
export function normalizeShortCode(text: string): string {
  return text
    .normalize('NFC')
    .toUpperCase()
    .replace(/[\s\-–—.]/g, '');
}

/** Groups a code in fours for display. */
export function formatShortCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
