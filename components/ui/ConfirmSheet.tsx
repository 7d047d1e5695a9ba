import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: unknown;
  onClose: () => void;
}

/** Asks before an action that loses money or data for good. */
export function ConfirmSheet({
  title,
  message,
  confirm,
  cancelLabel,
  error,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <ErrorNotice error={error} />
      <ButtonRow
        secondary={{ label: cancelLabel ?? t('common.cancel'), onPress: onClose }}
        primary={{ variant: 'danger', ...confirm }}
      />
    </Sheet>
  );
}
