import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useShowToast } from '@/contexts/ToastContext';

interface ConfirmRequestSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage?: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before a request that cannot be undone, and stays open with the error if the request fails. */
export function ConfirmRequestSheet({
  confirmLabel,
  successMessage,
  onConfirm,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const showToast = useShowToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess() {
      if (successMessage) showToast({ tone: 'green', message: successMessage });
      sheetProps.onClose();
    },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      error={error}
      confirm={{ label: confirmLabel, isLoading: isPending, onPress: mutate }}
    />
  );
}
