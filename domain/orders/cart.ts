import { LIMITS } from '../common/limits';
import { RuleError } from '../common/RuleError';
import type { OrderLine } from './orderRecords';

export type LineOptions = Pick<OrderLine, 'note' | 'takeAway' | 'ownUse'>;

export interface CartUnit extends LineOptions {
  articleId: string;
}

/** One element per unit, in tap order, so that undo and note presets can address the last tap. */
export type Cart = CartUnit[];

/** Equal units of a cart. */
export interface CartLine extends CartUnit {
  qty: number;
}

export const DEFAULT_LINE_OPTIONS: LineOptions = { note: null, takeAway: false, ownUse: false };

const NOTE_SEPARATOR = ', ';

export function getLineKey({ articleId, takeAway, ownUse, note }: CartUnit): string {
  return JSON.stringify([articleId, takeAway, ownUse, note]);
}

export function groupCartLines(cart: Cart): CartLine[] {
  const lines = new Map<string, CartLine>();
  for (const unit of cart) {
    const key = getLineKey(unit);
    lines.set(key, { ...unit, qty: (lines.get(key)?.qty ?? 0) + 1 });
  }
  return [...lines.values()];
}

export function countUnits(cart: Cart, articleIds: string[]): number {
  return cart.filter((unit) => articleIds.includes(unit.articleId)).length;
}

/** Throws if the cart already holds the maximum quantity of the article. */
export function addUnit(cart: Cart, { articleId, note, takeAway, ownUse }: CartUnit): Cart {
  if (countUnits(cart, [articleId]) >= LIMITS.quantity) {
    throw new RuleError('quantityTooLarge', `quantity of article ${articleId} exceeds ${LIMITS.quantity}`);
  }
  return [...cart, { articleId, note, takeAway, ownUse }];
}

/** Removes the most recently added unit that matches `predicate`. */
export function removeUnit(cart: Cart, predicate: (unit: CartUnit) => boolean): Cart {
  const removedIndex = cart.map(predicate).lastIndexOf(true);
  return cart.filter((_unit, index) => index !== removedIndex);
}

/** Applies `options` to the `qty` most recently added units of the line with `lineKey`. */
export function setLineOptions(cart: Cart, lineKey: string, qty: number, options: LineOptions): Cart {
  const indexes = cart.flatMap((unit, index) => (getLineKey(unit) === lineKey ? [index] : [])).slice(-qty);
  return cart.map((unit, index) => (indexes.includes(index) ? { ...unit, ...options } : unit));
}

function wrapInSeparators(text: string | null): string {
  return `${NOTE_SEPARATOR}${text ?? ''}${NOTE_SEPARATOR}`;
}

export function hasNotePreset(note: string | null, preset: string): boolean {
  return wrapInSeparators(note).includes(wrapInSeparators(preset));
}

/** Adds `preset` to `note`, or removes it if it is there. */
export function togglePresetInNote(note: string | null, preset: string): string {
  if (!hasNotePreset(note, preset)) return [note, preset].filter(Boolean).join(NOTE_SEPARATOR);
  return wrapInSeparators(note)
    .replace(wrapInSeparators(preset), NOTE_SEPARATOR)
    .slice(NOTE_SEPARATOR.length, -NOTE_SEPARATOR.length);
}

/** Toggles `preset` in the note of the last unit. */
export function toggleNotePreset(cart: Cart, preset: string): Cart {
  const unit = cart.at(-1);
  if (!unit) return cart;
  const note = togglePresetInNote(unit.note, preset);
  if (note.length > LIMITS.noteLength) {
    throw new RuleError('noteTooLong', `note length (${note.length}) exceeds ${LIMITS.noteLength}`);
  }
  return [...cart.slice(0, -1), { ...unit, note: note || null }];
}
