import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '@/services/api/errors';
import { getErrorCode, getErrorMessage } from '@/utils/getErrorMessage';
import { getIssueMessage } from '@/utils/getIssueMessage';
import { useAction } from './useAction';
import { useLanguage } from './useLanguage';

interface SchemaFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: NoInfer<Output>) => unknown;
  onSuccess?: () => void;
}

export interface SchemaForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submit: () => void;
  isSubmitting: boolean;
  /** The failure of the last submission, unless it is shown on a field. */
  submitError: unknown;
}

/** A form validated by a domain schema. It keeps its input when the submission fails. */
export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const { t } = useTranslation();
  const language = useLanguage();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => getIssueMessage(issue, t, language) }),
  });

  function showFailure(error: unknown): void {
    if (getErrorCode(error) === 'unexpected') console.error(error);
    const field = error instanceof ApiError ? error.field : undefined;
    const isFieldError = field !== undefined && field in form.getValues();
    form.setError(isFieldError ? (field as FieldPath<Values>) : 'root', { message: getErrorMessage(error, t) });
    if (!isFieldError) setSubmitError(error);
  }

  const submit = useAction(() => {
    setSubmitError(null);
    return form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
        onSuccess?.();
      } catch (error) {
        showFailure(error);
      }
    })();
  });

  return { ...form, submit, submitError, isSubmitting: form.formState.isSubmitting };
}
