import { deburr } from 'es-toolkit';
import type { MenuItem } from './buildMenu';

/** Makes `Käse`, `kaese` and `KASE` equal, and `0,5 l` equal to `0.5l`. */
export function normalizeSearchText(text: string): string {
  return deburr(text.toLowerCase())
    .replace(/([aou])e/g, '$1')
    .replace(/,/g, '.')
    .replace(/\s/g, '');
}

/** Returns the items whose label or cluster name contains every word of `query`. */
export function searchMenuItems(items: MenuItem[], query: string): MenuItem[] {
  const terms = query.split(/\s+/).map(normalizeSearchText);
  return items.filter((item) => {
    const text = normalizeSearchText(`${item.label}/${item.cluster?.name ?? ''}`);
    return terms.every((term) => text.includes(term));
  });
}
