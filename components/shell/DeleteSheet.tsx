import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from './ConfirmRequestSheet';

interface DeleteSheetProps {
  name: string;
  message: string;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

export function DeleteSheet({ name, onDelete, ...sheetProps }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmRequestSheet
      {...sheetProps}
      title={t('common.deleteTitle', { name })}
      confirmLabel={t('common.delete')}
      onConfirm={onDelete}
    />
  );
}
