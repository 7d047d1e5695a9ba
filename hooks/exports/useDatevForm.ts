import {
  accountKindSchema,
  datevRequestSchema,
  DEFAULT_ACCOUNTS,
  type Chart,
  type DatevRequest,
  type DatevSettings,
} from '@wimpel/domain/fiscal/datevSettings';
import { requiredCountTextSchema } from '@wimpel/domain/money/countTextSchema';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { saveDatevSettings } from '@/services/api/exportsApi';

const DEFAULT_CHART: Chart = '42';

const { shape } = datevRequestSchema;
const datevFormSchema = z
  .object({
    ...shape,
    adviserNumber: requiredCountTextSchema.pipe(shape.adviserNumber),
    clientNumber: requiredCountTextSchema.pipe(shape.clientNumber),
  })
  .transform((values): z.input<typeof datevRequestSchema> => values)
  .pipe(datevRequestSchema);

interface DatevFormState {
  form: SchemaForm<z.input<typeof datevFormSchema>, DatevRequest>;
  /** Replaces the suggested accounts with those of `chart`. Typed numbers stay. */
  applyChart: (chart: Chart) => void;
}

export function useDatevSettings(): DatevSettings | undefined {
  const { clubId } = useFestivalContext();
  return useFestivalView((view) => view.settings.datevSettings[clubId]);
}

export function useDatevForm(onSaved: () => void): DatevFormState {
  const settings = useDatevSettings();
  const form = useSchemaForm({
    schema: datevFormSchema,
    defaultValues: {
      adviserNumber: String(settings?.adviserNumber ?? ''),
      clientNumber: String(settings?.clientNumber ?? ''),
      chart: settings?.chart ?? DEFAULT_CHART,
      fiscalYearStartMonth: settings?.fiscalYearStartMonth ?? 1,
      hasAutomaticAccounts: settings?.hasAutomaticAccounts ?? true,
      accounts: settings?.accounts ?? mapValues(DEFAULT_ACCOUNTS, (numbers) => numbers?.[DEFAULT_CHART] ?? null),
      expectedUpdatedAt: settings?.updatedAt ?? null,
    },
    onSubmit: useSaveSettings(saveDatevSettings),
    onSuccess: onSaved,
  });

  function applyChart(chart: Chart): void {
    for (const kind of accountKindSchema.options) {
      const numbers = DEFAULT_ACCOUNTS[kind];
      const current = form.getValues(`accounts.${kind}`);
      if (numbers && (!current || Object.values(numbers).includes(current))) {
        form.setValue(`accounts.${kind}`, numbers[chart], { shouldDirty: true });
      }
    }
  }
  return { form, applyChart };
}
