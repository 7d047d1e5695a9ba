export type TextSize = 'normal' | 'tall' | 'large' | 'huge';

/** One part of a printout, independent of paper width and code page. */
export type PrintBlock =
  | { type: 'text'; text: string; size?: TextSize; isBold?: boolean; isCentered?: boolean; isInverted?: boolean }
  /** `text` wraps to the right of `prefix`. */
  | { type: 'item'; prefix: string; text: string; size: 'normal' | 'tall'; isBold?: boolean }
  | { type: 'row'; label: string; amount: string; isBold?: boolean }
  | { type: 'rule' }
  | { type: 'qrCode'; data: string };

export const RULE: PrintBlock = { type: 'rule' };
