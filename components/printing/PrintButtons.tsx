import type { DocumentContent } from '@wimpel/domain/printing/slipRecords';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ui/ActionTile';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePrinters } from '@/hooks/printing/usePrinters';
import { useSlipActions } from '@/hooks/printing/useSlipActions';
import { PrinterPicker } from './PrinterPicker';

interface PrintControlProps {
  content: DocumentContent;
  Control: ComponentType<{ icon: IconName; label: string; onPress: () => void }>;
}

/** Prints at once with one printer, asks with several, and renders nothing without one. */
function PrintControl({ content, Control }: PrintControlProps): ReactElement | null {
  const { t } = useTranslation();
  const printers = usePrinters();
  const { printDocument } = useSlipActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [firstPrinter] = printers;
  if (!firstPrinter) return null;

  return (
    <>
      <Control
        icon="print-outline"
        label={t('printing.print')}
        onPress={() => (printers.length > 1 ? setIsPickerOpen(true) : printDocument(content, firstPrinter))}
      />
      {isPickerOpen && (
        <PrinterPicker
          printers={printers}
          onSelect={(printer) => printDocument(content, printer)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function PrintReceiptTile({ receipt }: { receipt: { id: string } }): ReactElement {
  return <PrintControl Control={ActionTile} content={{ kind: 'receipt', receiptId: receipt.id }} />;
}

export function PrintShiftReportButton({ shiftId }: { shiftId: string }): ReactElement {
  return <PrintControl Control={IconButton} content={{ kind: 'shiftReport', shiftId }} />;
}
