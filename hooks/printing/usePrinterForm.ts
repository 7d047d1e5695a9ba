import {
  DEFAULT_PRINTER_PORT,
  portTextSchema,
  printerInputSchema,
  type Printer,
} from '@wimpel/domain/printing/printer';
import type { z } from 'zod';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useLanguage } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as printingApi from '@/services/api/printingApi';

const printerFormSchema = printerInputSchema.extend({ port: portTextSchema });

export type PrinterForm = SchemaForm<z.input<typeof printerFormSchema>, z.output<typeof printerFormSchema>>;

export function usePrinterForm(printer: Printer | undefined, onSaved: () => void): PrinterForm {
  const newId = useNewId();
  const language = useLanguage();
  const savePrinter = useSaveSettings(printingApi.savePrinter);
  return useSchemaForm({
    schema: printerFormSchema,
    defaultValues: {
      name: '',
      host: '',
      columnCount: 42,
      codePage: 'cp858',
      language,
      hasStatusReplies: true,
      categoryIds: [],
      paperOnlyCategoryIds: [],
      ...printer,
      port: String(printer?.port ?? DEFAULT_PRINTER_PORT),
      expectedUpdatedAt: printer?.updatedAt ?? null,
    },
    onSubmit: (request) => savePrinter(printer?.id ?? newId, request),
    onSuccess: onSaved,
  });
}

export function useArchivePrinter(): (id: string) => Promise<Printer> {
  return useSaveSettings(printingApi.archivePrinter);
}
