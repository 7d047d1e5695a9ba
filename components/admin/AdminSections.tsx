import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergensAdminRow } from '@/components/allergens/AllergensAdminRow';
import { ArticlesAdminRow, CategoriesAdminRow } from '@/components/menu/MenuAdminRows';
import { CostsAdminSection } from '@/components/stock/CostsAdminSection';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

export function AdminSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('admin.menu')}>
        <ListCard>
          <ArticlesAdminRow />
          <CategoriesAdminRow />
          <AllergensAdminRow />
        </ListCard>
      </Section>
      <CostsAdminSection />
    </>
  );
}
