import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { DeclarationText } from '@/components/ui/DeclarationText';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/hooks/useLanguage';

/** The visible alternative to a long press on the article's tile. */
export function AllergensChip({ item }: { item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="information-circle-outline" label={t('allergens.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={item.label} subtitle={t('allergens.allergensAndAdditives')} onClose={() => setIsOpen(false)}>
          <DeclarationText declaration={item.declaration} language={language} />
          <Notice tone="blue" message={t('ordering.allergensShortcut')} />
        </Sheet>
      )}
    </>
  );
}
