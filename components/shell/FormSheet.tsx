import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { SchemaForm } from '@/hooks/useSchemaForm';

interface FormSheetProps<Values extends FieldValues, Output> extends SheetProps {
  form: SchemaForm<Values, Output>;
  submitButton?: Partial<ButtonProps>;
}

/** A sheet with a form. Once it holds input, a stray tap or swipe no longer closes it. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitButton,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet ignoresGestures={isDirty} {...sheetProps}>
      {children}
      <ErrorNotice error={form.submitError} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} {...submitButton} />
    </Sheet>
  );
}
