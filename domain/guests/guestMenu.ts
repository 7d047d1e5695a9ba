import type { LegalLinks } from '../accounts/profileSchemas';
import type { DeclaredSubstances } from '../allergens/declaration';
import type { ArticleIcon, CategoryColor } from '../menu/menuSettings';

export interface GuestMenuItem {
  id: string;
  label: string;
  icon: ArticleIcon;
  priceCents: number;
  depositCents: number;
  isSoldOut: boolean;
  /** `null` if allergens and additives are not recorded. */
  declaration: DeclaredSubstances | null;
}

/** A single article, or a cluster with its variants. */
export interface GuestMenuGroup {
  id: string;
  clusterName: string | null;
  items: GuestMenuItem[];
}

export interface GuestMenuCategory {
  id: string;
  name: string;
  color: CategoryColor;
  groups: GuestMenuGroup[];
}

/** The response of `GET /guest/:clubId/:festivalId/menu`. */
export interface GuestMenu {
  clubName: string;
  festivalName: string;
  isOrderingOpen: boolean;
  /** Empty while ordering is closed. */
  categories: GuestMenuCategory[];
  legalLinks: LegalLinks;
}

export function listGuestMenuItems(categories: GuestMenuCategory[]): GuestMenuItem[] {
  return categories.flatMap((category) => category.groups.flatMap((group) => group.items));
}
