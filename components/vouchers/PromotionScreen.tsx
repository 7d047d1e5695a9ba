import { formatPromotionValue, formatVoucherCode, isVoucherBatch } from '@wimpel/domain/vouchers/promotion';
import { isCodeUsed } from '@wimpel/domain/vouchers/voucherUses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Badge } from '@/components/ui/Badge';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FigureCard } from '@/components/ui/FigureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useLanguage } from '@/hooks/useLanguage';
import { useShareVouchers, type PromotionSummary } from '@/hooks/vouchers/usePromotions';

export function PromotionScreen(summary: PromotionSummary): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { share, isEmpty } = useShareVouchers(summary);
  const { promotion, usage, usageText } = summary;

  const header = (
    <>
      {!promotion.isActive && <Notice tone="amber" message={t('errors.voucherInactive')} />}
      <FigureCard
        label={t(`vouchers.valueCaptions.${promotion.kind}`)}
        value={formatPromotionValue(promotion, language)}
        caption={usageText}
      />
    </>
  );

  return (
    <FestivalScreen title={promotion.name}>
      <SectionListBody
        sections={[
          {
            key: 'codes',
            title: t('vouchers.codeCount', { count: promotion.codes.length }),
            items: [...promotion.codes.entries()],
          },
        ]}
        getKey={([, code]) => code}
        renderRow={([index, code]) => (
          <ListRow
            title={formatVoucherCode(promotion, code)}
            trailing={
              isVoucherBatch(promotion) &&
              (isCodeUsed(usage, index) ? (
                <Badge tone="green" icon="checkmark" label={t('vouchers.redeemed')} />
              ) : (
                <Badge tone="gray" label={t('vouchers.unused')} />
              ))
            }
          />
        )}
        header={header}
        footer={
          <ButtonRow
            secondary={{
              label: t('vouchers.edit'),
              onPress: () => router.navigate(`/admin/vouchers/${promotion.id}/edit`),
            }}
            primary={{ label: t('cash.sharePdf'), icon: 'share-outline', isDisabled: isEmpty, onPress: share }}
          />
        }
      />
    </FestivalScreen>
  );
}
