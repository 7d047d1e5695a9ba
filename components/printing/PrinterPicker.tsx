import type { Printer } from '@wimpel/domain/printing/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';

interface PrinterPickerProps {
  printers: Printer[];
  onSelect: (printer: Printer) => void;
  onClose: () => void;
}

export function PrinterPicker({ printers, onSelect, onClose }: PrinterPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('printing.choosePrinter')}
      actions={printers.map((printer) => ({
        key: printer.id,
        label: printer.name,
        icon: 'print',
        tone: 'sky',
        onPress: () => onSelect(printer),
      }))}
      onClose={onClose}
    />
  );
}
