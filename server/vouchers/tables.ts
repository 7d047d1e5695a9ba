import type { PromotionUsage } from '@wimpel/domain/vouchers/voucherUses';
import type { FestivalColumns } from '../database/tables';

export interface VoucherTables {
  /** `useCounts` has one element per code index, up to the highest one that was ever used. */
  promotionUses: FestivalColumns & { promotionId: string; useCounts: number[]; usage: PromotionUsage };
}
