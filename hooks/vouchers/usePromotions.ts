import {
  formatPromotionValue,
  formatVoucherCode,
  isVoucherBatch,
  type Promotion,
} from '@wimpel/domain/vouchers/promotion';
import { isCodeUsed, type PromotionUsage } from '@wimpel/domain/vouchers/voucherUses';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/contexts/AppContext';
import { useClub, useFestival, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { createVoucherPdf } from '@/services/documents/createVoucherPdf';

export interface PromotionSummary {
  promotion: Promotion;
  usage: PromotionUsage | undefined;
  /** Such as "3 of 50 redeemed". */
  usageText: string;
}

/** Returns the festival's promotions by name. */
export function usePromotions(): PromotionSummary[] {
  const { t } = useTranslation();
  const promotions = useFestivalView((view) => view.settings.promotion);
  const usageByPromotionId = useFestivalView((view) => view.totals.usageByPromotionId);

  return Object.values(promotions)
    .filter((promotion) => !promotion.isArchived)
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((promotion) => {
      const { id, maxUses, codes } = promotion;
      const usage = usageByPromotionId[id];
      const used = usage?.useCount ?? 0;
      const usageText =
        maxUses === null ? t('vouchers.used', { used }) : t('vouchers.usedOf', { used, max: maxUses * codes.length });
      return { promotion, usage, usageText };
    });
}

/** Returns the function that shares the vouchers as a PDF. A batch leaves out its used codes. */
export function useShareVouchers({ promotion, usage }: PromotionSummary): { share: () => void; isEmpty: boolean } {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  const club = useClub();
  const festival = useFestival();
  const language = useLanguage();
  const codes = promotion.codes.filter((_code, index) => !isVoucherBatch(promotion) || !isCodeUsed(usage, index));

  const share = useAction(async () => {
    const document = await createVoucherPdf({
      name: promotion.name,
      value: formatPromotionValue(promotion, language),
      issuer: `${club.name} · ${festival.name}`,
      terms: t('vouchers.terms'),
      codes: codes.map((code) => formatVoucherCode(promotion, code)),
    });
    await adapters.sharePdf(document);
  });
  return { share, isEmpty: codes.length === 0 };
}
