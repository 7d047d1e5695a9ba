/** What one person booked as own consumption of one article. */
export interface OwnConsumptionEntry {
  userId: string | null;
  name: string;
  qty: number;
  /** At the cost of the time of sale. */
  costCents: number;
  /** The part of `qty` that had no recipe and is therefore missing from `costCents`. */
  uncostedQty: number;
}
