import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeclarationText } from '@/components/ui/DeclarationText';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/hooks/useLanguage';

/** The visible alternative to a long press on the article's tile. */
export function AllergensSheet({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={item.label} subtitle={t('allergens.allergensAndAdditives')} onClose={onClose}>
      <DeclarationText declaration={item.declaration} language={language} variant="body" />
      <Notice tone="blue" message={t('ordering.allergensShortcut')} />
    </Sheet>
  );
}
