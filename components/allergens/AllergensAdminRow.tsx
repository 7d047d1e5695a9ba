import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useDeclarationSummary } from '@/hooks/allergens/useDeclarationSummary';

export function AllergensAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { text } = useDeclarationSummary();
  return <LinkRow title={t('allergens.title')} summary={text} icon="leaf" tone="green" href="/admin/allergens" />;
}
