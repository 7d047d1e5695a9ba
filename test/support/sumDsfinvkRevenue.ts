import { sumBy } from 'es-toolkit';
import { parseCents } from './readExports';

/** Returns the sales minus the discounts of all closings, in cents. Takes the result of `readDsfinvk`. */
export function sumDsfinvkRevenue({ businesscases }) {
  const revenueRows = businesscases.filter((row) => ['Umsatz', 'Rabatt'].includes(row.GV_TYP));
  return sumBy(revenueRows, (row) => parseCents(row.Z_UMS_BRUTTO));
}
