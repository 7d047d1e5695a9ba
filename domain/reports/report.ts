import type { CostGroup } from '../expenses/expense';
import type { Festival } from '../festivals/festival';
import type { CategoryColor } from '../menu/menuSettings';
import type { LineState } from '../orders/orderState';
import type { StockUnit } from '../stock/quantity';
import type { ArticleSums, TotalSums } from './measures';

/** A name is `null` until its setting has reached the node. */
export interface CategoryLabel {
  categoryName: string | null;
  color: CategoryColor | null;
}

export interface ArticleLabel extends CategoryLabel {
  originId: string;
  name: string | null;
}

export type ArticleSales = ArticleLabel & ArticleSums;

export interface HourRevenue {
  startAt: string;
  businessDay: string;
  revenueCents: number;
  isPeak: boolean;
}

/** An hour relative to its festival's start, by which festivals are aligned. */
export interface FestivalHour {
  festivalDay: number;
  /** The local hour, plus 24 between midnight and the cutoff. */
  hourIndex: number;
  revenueCents: number;
}

export interface Costs {
  /** Sold goods, own consumption and loss, by recipe. */
  recipeCostCents: number;
  expenseCentsByGroup: Record<CostGroup, number>;
  /** What the result subtracts for goods: either recipe costs or the expenses of the `goods` group. */
  goodsCostCents: number;
}

/** The response of `GET …/reports/overview`. */
export interface Overview {
  createdAt: string;
  timeZone: string;
  festivalIds: string[];
  /** Devices that may still hold unsent sales. */
  unreachableDeviceCount: number;
  totals: TotalSums;
  costs: Costs;
  hours: HourRevenue[];
  festivalHours: FestivalHour[];
  /** One element per festival and article. */
  articles: ArticleSales[];
  people: (TotalSums & { userId: string | null })[];
}

export interface WaitingStatistics {
  lineCount: number;
  meanSeconds: number;
  medianSeconds: number;
  percentile90Seconds: number;
}

/** The response of `GET …/reports/waiting`, longest median first. */
export interface WaitingTimes {
  categories: (CategoryLabel & WaitingStatistics)[];
  articles: (ArticleLabel & WaitingStatistics)[];
}

export type Report = Overview & { waiting: WaitingTimes };

/** An element of `GET /reports/festivals`. */
export interface FestivalFigures extends Pick<Festival, 'id' | 'name' | 'startDate' | 'endDate' | 'status'> {
  revenueCents: number;
  todayRevenueCents: number;
  todayOrderCount: number;
  onShiftCount: number;
}

/** An element of `GET /reports/cost-development`. */
export interface CostYear {
  year: number;
  /** One of its festivals is still active, so its sums are incomplete. */
  isRunning: boolean;
  costs: Costs;
  articles: ArticleSales[];
  ingredients: { id: string; name: string; unit: StockUnit; costCentsPerUnit: number }[];
}

export interface ExportedLine extends Pick<
  LineState,
  | 'orderId'
  | 'tableNo'
  | 'authorId'
  | 'name'
  | 'categoryName'
  | 'qty'
  | 'paidQty'
  | 'cancelledQty'
  | 'unitPriceCents'
  | 'depositCents'
  | 'unitCostCents'
  | 'takeAway'
  | 'ownUse'
  | 'note'
  | 'cancelReason'
> {
  businessDay: string;
  /** `yyyy-MM-dd HH:mm:ss` in the club's time zone. */
  localOrderedAt: string;
  localDeliveredAt: string | null;
  discountCents: number;
  revenueCents: number;
}

/** The response of `GET /festivals/:festivalId/reports/order-lines`. */
export interface OrderLinePage {
  festivalName: string;
  lines: ExportedLine[];
  /** The `afterId` of the next page, or `null` on the last one. */
  nextAfterId: string | null;
}
