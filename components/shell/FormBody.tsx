import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { DiscardGuard } from './DiscardGuard';

interface FormBodyProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  submitButton?: Partial<ButtonProps>;
  secondaryButton?: ButtonProps;
  children: ReactNode;
}

/** The body of a form screen: its fields, its error, its submit button and the question before discarding. */
export function FormBody<Values extends FieldValues, Output>({
  form,
  submitButton,
  secondaryButton,
  children,
}: FormBodyProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const primary = { label: t('common.save'), isLoading: form.isSubmitting, onPress: form.submit, ...submitButton };
  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          {secondaryButton ? <ButtonRow secondary={secondaryButton} primary={primary} /> : <Button {...primary} />}
        </>
      }
    >
      {children}
      <DiscardGuard control={form.control} />
    </ScrollBody>
  );
}
