import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface DeleteSheetProps {
  name: string;
  message: string;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before deleting, and stays open with the cause if that fails. */
export function DeleteSheet({ name, message, onDelete, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onDelete });
  return (
    <ConfirmSheet
      title={t('stock.deleteTitle', { name })}
      message={message}
      confirm={{ label: t('stock.delete'), isLoading: isPending, onPress: () => mutate() }}
      error={error}
      onClose={onClose}
    />
  );
}
