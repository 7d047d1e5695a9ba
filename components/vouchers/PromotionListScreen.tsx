import { formatPromotionValue, isVoucherBatch } from '@wimpel/domain/vouchers/promotion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { usePromotions } from '@/hooks/vouchers/usePromotions';

export function PromotionListScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const summaries = usePromotions();
  const addButton: ButtonProps = {
    label: t('vouchers.create'),
    icon: 'add',
    onPress: () => router.navigate('/admin/vouchers/new'),
  };

  return (
    <FestivalScreen title={t('vouchers.title')}>
      {summaries.length === 0 ? (
        <EmptyState icon="pricetag" title={t('vouchers.empty')} message={t('vouchers.emptyHint')} action={addButton} />
      ) : (
        <SectionListBody
          sections={[{ key: 'promotions', items: summaries }]}
          getKey={({ promotion }) => promotion.id}
          renderRow={({ promotion, usageText }) => (
            <ListRow
              title={promotion.name}
              subtitle={isVoucherBatch(promotion) ? usageText : `${promotion.codes[0]} · ${usageText}`}
              leading={
                <IconCircle
                  icon={isVoucherBatch(promotion) ? 'qr-code' : 'pricetag'}
                  tone={promotion.isActive ? 'green' : 'gray'}
                />
              }
              trailing={<Text variant="heading">{formatPromotionValue(promotion, language)}</Text>}
              footnote={!promotion.isActive && <Badge tone="gray" label={t('common.switchedOff')} />}
              onPress={() => router.navigate(`/admin/vouchers/${promotion.id}`)}
            />
          )}
          footer={<Button {...addButton} />}
        />
      )}
    </FestivalScreen>
  );
}
