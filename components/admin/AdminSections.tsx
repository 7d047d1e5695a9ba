import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlesAdminRow, CategoriesAdminRow } from '@/components/menu/MenuAdminRows';
import { TeamAdminRow } from '@/components/team/TeamAdminRow';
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
        </ListCard>
      </Section>
      <ListCard>
        <TeamAdminRow />
      </ListCard>
    </>
  );
}
