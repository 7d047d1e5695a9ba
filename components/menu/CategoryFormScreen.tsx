import { LIMITS } from '@wimpel/domain/common/limits';
import { categoryColorSchema, type Category } from '@wimpel/domain/menu/menuSettings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Swatch } from '@/components/ui/Swatch';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useCategoryForm } from '@/hooks/menu/useCategoryForm';
import { ArchiveButton } from './ArchiveButton';
import { MenuEntryGate } from './MenuEntryGate';

function CategoryEditor({ category }: { category: Category | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useCategoryForm(category, goBack);
  const presets = useFieldArray({ control: form.control, name: 'notePresets' });
  const selectedColor = form.watch('color');

  return (
    <FestivalScreen title={t(category ? 'menu.editCategory' : 'menu.newCategory')}>
      <FormBody form={form}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('common.name')}
            placeholder={t('menu.categoryPlaceholder')}
          />
          <Field label={t('menu.color')}>
            <Row wraps role="radiogroup" gap="xs">
              {categoryColorSchema.options.map((color) => (
                <Swatch
                  key={color}
                  label={t(`menu.colors.${color}`)}
                  isSelected={color === selectedColor}
                  onPress={() => form.setValue('color', color, { shouldDirty: true })}
                >
                  <IconCircle icon="pricetag" tone={color} />
                </Swatch>
              ))}
            </Row>
          </Field>
        </Card>
        <Section title={t('menu.notePresets')}>
          <Card>
            <Text color="muted">{t('menu.notePresetsHint')}</Text>
            {presets.fields.map(({ id }, index) => (
              <TextField
                key={id}
                control={form.control}
                name={`notePresets.${index}.text`}
                label={t('menu.notePreset', { number: index + 1 })}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    tone="plain"
                    label={t('menu.removeNotePreset', { number: index + 1 })}
                    onPress={() => presets.remove(index)}
                  />
                }
              />
            ))}
            {presets.fields.length < LIMITS.notePresetsPerCategory && (
              <Button
                variant="secondary"
                icon="add"
                label={t('menu.addNotePreset')}
                onPress={() => presets.append({ text: '' })}
              />
            )}
          </Card>
        </Section>
        {category && <ArchiveButton entry={category} />}
      </FormBody>
    </FestivalScreen>
  );
}

export function CategoryFormScreen(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  const category = useMenu().categories.find(({ id }) => id === categoryId);
  return (
    <MenuEntryGate type="category" id={categoryId}>
      <CategoryEditor category={category} />
    </MenuEntryGate>
  );
}
