import type { Language } from '../accounts/authSchemas';
import { formatInteger, formatMoney } from '../formatting/formatMoney';

export interface NumberCell {
  /** `change` is a percentage with a sign. */
  unit: 'cents' | 'count' | 'percent' | 'change' | 'seconds';
  /** `null` if the figure is undefined, such as a margin without a recipe. */
  value: number | null;
}

export type Cell = string | NumberCell;
/** Starts with its label. */
export type TableRow = [string, ...Cell[]];

/** The form in which screen, PDF and CSV all receive their figures. */
export interface ReportTable {
  /** Unique within a report. */
  title: string;
  columns: string[];
  /** The column that a phone shows beside a row's label. The default is the last one. */
  mainColumnIndex?: number;
  rows: TableRow[];
  note?: string;
}

export const toMoneyCell = (value: number | null): NumberCell => ({ unit: 'cents', value });
export const toCountCell = (value: number | null): NumberCell => ({ unit: 'count', value });
export const toPercentCell = (value: number | null): NumberCell => ({ unit: 'percent', value });
export const toChangeCell = (value: number | null): NumberCell => ({ unit: 'change', value });
export const toDurationCell = (value: number | null): NumberCell => ({ unit: 'seconds', value });

function formatPercent(percent: number, language: Language): string {
  return `${percent < 0 ? '−' : ''}${formatInteger(Math.abs(percent), language)}${language === 'de' ? '\u00a0' : ''}%`;
}

export function formatCell(cell: Cell, language: Language): string {
  if (typeof cell === 'string') return cell;
  const { unit, value } = cell;
  if (value === null) return '–';
  switch (unit) {
    case 'cents':
      return formatMoney(value, language);
    case 'count':
      return formatInteger(value, language);
    case 'percent':
      return formatPercent(value, language);
    case 'change':
      return `${value > 0 ? '+' : ''}${formatPercent(value, language)}`;
    case 'seconds':
      return `${Math.floor(value / 60)}:${String(value % 60).padStart(2, '0')}\u00a0min`;
  }
}

/** Drops the cents from €1,000 upward, for headlines and axes. */
export function formatRoundedMoney(cents: number, language: Language): string {
  const roundedCents = Math.abs(cents) < 100_000 ? Math.round(cents) : Math.round(cents / 100) * 100;
  return formatMoney(roundedCents, language, { isCompact: true });
}
