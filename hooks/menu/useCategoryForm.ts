import { LIMITS } from '@wimpel/domain/common/limits';
import { createTextSchema } from '@wimpel/domain/common/schemas';
import { categoryRequestSchema, type Category } from '@wimpel/domain/menu/menuSettings';
import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as menuApi from '@/services/api/menuApi';

const categoryFormSchema = categoryRequestSchema.extend({
  notePresets: z
    .array(z.object({ text: createTextSchema(LIMITS.notePresetLength) }))
    .transform((presets) => uniq(compact(presets.map((preset) => preset.text)))),
});

export type CategoryForm = SchemaForm<z.input<typeof categoryFormSchema>, z.output<typeof categoryFormSchema>>;

export function useCategoryForm(category: Category | undefined, onSaved: () => void): CategoryForm {
  const newId = useNewId();
  const saveCategory = useSaveSettings(menuApi.saveCategory);
  return useSchemaForm({
    schema: categoryFormSchema,
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? 'amber',
      notePresets: category?.notePresets.map((text) => ({ text })) ?? [],
      expectedUpdatedAt: category?.updatedAt ?? null,
    },
    onSubmit: (request) => saveCategory(category?.id ?? newId, request),
    onSuccess: onSaved,
  });
}
