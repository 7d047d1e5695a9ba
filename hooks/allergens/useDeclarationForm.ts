import { declarationRequestSchema, getDeclaredSubstances, hasSubstances } from '@wimpel/domain/allergens/declaration';
import { z } from 'zod';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as allergensApi from '@/services/api/allergensApi';

export const declarationStatusSchema = z.enum(['notRecorded', 'none', 'contains']);
export type DeclarationStatus = z.infer<typeof declarationStatusSchema>;

/** "None" is a choice of its own, so that saving an untouched form never declares an article free of allergens. */
const declarationFormSchema = declarationRequestSchema
  .extend({ status: declarationStatusSchema })
  .refine((values) => values.status !== 'contains' || hasSubstances(values), {
    path: ['status'],
    params: { reason: 'emptyDeclaration' },
  });

type DeclarationForm = SchemaForm<z.input<typeof declarationFormSchema>, z.output<typeof declarationFormSchema>>;

export function useDeclarationForm(articleId: string, onSaved: () => void): DeclarationForm {
  const stored = useFestivalView((view) => view.settings.declaration[articleId]);
  const saveDeclaration = useSaveSettings(allergensApi.saveDeclaration);
  const archiveDeclaration = useSaveSettings(allergensApi.archiveDeclaration);
  const substances = getDeclaredSubstances(stored);
  const recordedStatus = substances && (hasSubstances(substances) ? 'contains' : 'none');

  return useSchemaForm({
    schema: declarationFormSchema,
    defaultValues: {
      status: recordedStatus ?? 'notRecorded',
      allergens: substances?.allergens ?? [],
      additives: substances?.additives ?? [],
      expectedUpdatedAt: stored?.updatedAt ?? null,
    },
    async onSubmit({ status, ...request }) {
      if (status !== 'notRecorded') await saveDeclaration(articleId, request);
      else if (request.expectedUpdatedAt !== null) await archiveDeclaration(articleId);
    },
    onSuccess: onSaved,
  });
}
