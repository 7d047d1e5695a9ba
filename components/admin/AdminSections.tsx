import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlesAdminRow, CategoriesAdminRow } from '@/components/menu/MenuAdminRows';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { VouchersAdminRow } from '@/components/vouchers/VouchersAdminRow';
import { useFestival } from '@/hooks/festival/useFestivalView';

export function AdminSections(): ReactElement {
  const { t } = useTranslation();
  const { modules } = useFestival();
  return (
    <>
      <Section title={t('admin.menu')}>
        <ListCard>
          <ArticlesAdminRow />
          <CategoriesAdminRow />
          {modules.vouchers && <VouchersAdminRow />}
        </ListCard>
      </Section>
    </>
  );
}
