import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { usePromotions } from '@/hooks/vouchers/usePromotions';

export function VouchersAdminRow(): ReactElement {
  const { t } = useTranslation();
  const count = sumBy(usePromotions(), ({ promotion }) => promotion.codes.length);
  return (
    <LinkRow
      title={t('vouchers.title')}
      summary={t('vouchers.codeCount', { count })}
      icon="pricetag"
      tone="green"
      href="/admin/vouchers"
    />
  );
}
