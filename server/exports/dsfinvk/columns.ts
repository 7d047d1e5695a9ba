import { quoteText } from '../csvFields';

/** A spreadsheet evaluates a cell that starts with one of these. */
const FORMULA_PATTERN = /^[=+\-@]/;

/** A field of a CSV file. It is text if it has `maxLength`, otherwise a number with `accuracy` decimals. */
export interface Column<Value> {
  maxLength?: number;
  accuracy?: number;
  formatValue: (value: Value | null | undefined) => string;
}

export function defineText(maxLength: number): Column<string> {
  return { maxLength, formatValue: (text) => (text ? quoteText(text, maxLength) : '""') };
}

/** For text that people typed, which must stay text in a spreadsheet. */
export function defineUserText(maxLength: number): Column<string> {
  const { formatValue } = defineText(maxLength);
  return { maxLength, formatValue: (text) => formatValue(text && FORMULA_PATTERN.test(text) ? `'${text}` : text) };
}

/** For a whole number, which is padded to `accuracy` decimals. */
export function defineNumber(accuracy = 0): Column<number> {
  const decimals = accuracy > 0 ? `,${'0'.repeat(accuracy)}` : '';
  return { accuracy, formatValue: (value) => (typeof value === 'number' ? value + decimals : '') };
}

/** Integer arithmetic, because `toFixed` is slow for an export's million amounts. */
function formatCents(cents: number): string {
  const magnitude = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}${Math.floor(magnitude / 100)},${String(magnitude % 100).padStart(2, '0')}`;
}

/** For cents, which are written with two decimals whatever the column allows. */
export function defineAmount(accuracy: 2 | 5): Column<number> {
  return { accuracy, formatValue: (cents) => (typeof cents === 'number' ? formatCents(cents) : '') };
}

export const FLAG: Column<boolean> = { maxLength: 1, formatValue: (isSet) => (isSet ? '"1"' : '"0"') };
