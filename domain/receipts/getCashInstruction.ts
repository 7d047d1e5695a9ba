import { calculateChange } from '../money/calculateChange';
import type { Receipt } from './receipt';

interface Instruction {
  kind: 'payOut' | 'giveChange' | 'paidExactly';
  cents: number;
}

/** Returns what to hand the guest after a payment or reversal. */
export function getCashInstruction(receipt: Receipt): Instruction {
  const dueCents = receipt.totalCents + receipt.tipCents;
  if (dueCents < 0) return { kind: 'payOut', cents: -dueCents };
  const changeCents = calculateChange(receipt);
  return changeCents > 0 ? { kind: 'giveChange', cents: changeCents } : { kind: 'paidExactly', cents: dueCents };
}
