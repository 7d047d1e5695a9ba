import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticlesAdminRow, CategoriesAdminRow } from '@/components/menu/MenuAdminRows';
import { ConnectionAdminRow } from '@/components/nodes/ConnectionAdminRow';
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
      <Section title={t('nodes.equipment')}>
        <ListCard>
          <ConnectionAdminRow />
        </ListCard>
      </Section>
    </>
  );
}
