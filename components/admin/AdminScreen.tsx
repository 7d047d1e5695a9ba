import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/shell/TabScreen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { AdminSections } from './AdminSections';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('admin.title')}>
      <ScrollBody>
        <AdminSections />
      </ScrollBody>
    </TabScreen>
  );
}
