import { articleIconSchema, type ArticleIcon } from '@wimpel/domain/menu/menuSettings';
import { suggestIcon } from '@wimpel/domain/menu/suggestIcon';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Swatch } from '@/components/ui/Swatch';
import { TOUCH_TARGET } from '@/constants/theme';
import { useMenu } from '@/hooks/festival/useFestivalView';
import type { ArticleForm } from '@/hooks/menu/useArticleForm';

/** Shows the icon that the name suggests until the user picks one. */
export function IconField({ form: { control, setValue } }: { form: ArticleForm }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [name, vatClass, categoryId, pickedIcon] = useWatch({
    control,
    name: ['name', 'vatClass', 'categoryId', 'icon'],
  });
  const selectedIcon = pickedIcon ?? suggestIcon(name, vatClass);
  const tone = useMenu().categories.find(({ id }) => id === categoryId)?.color ?? 'blue';

  function pickIcon(icon: ArticleIcon): void {
    setValue('icon', icon, { shouldDirty: true });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('menu.icon')}
        subtitle={t(`menu.icons.${selectedIcon}`)}
        leading={<FoodIcon icon={selectedIcon} tone={tone} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('menu.icon')} subtitle={name} onClose={() => setIsSheetOpen(false)}>
          <Row wraps role="radiogroup" gap="none">
            {articleIconSchema.options.map((icon) => (
              <Swatch
                key={icon}
                label={t(`menu.icons.${icon}`)}
                isSelected={icon === selectedIcon}
                onPress={() => pickIcon(icon)}
              >
                <FoodIcon icon={icon} tone={tone} size={TOUCH_TARGET} />
              </Swatch>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
