import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDescribeSlip } from '@/hooks/printing/useDescribeSlip';
import { usePrinters } from '@/hooks/printing/usePrinters';
import { useSlipActions } from '@/hooks/printing/useSlipActions';
import { PrinterPicker } from './PrinterPicker';
import { SlipLines } from './SlipLines';

interface SlipSheetProps {
  slip: Slip;
  onClose: () => void;
}

export function SlipSheet({ slip, onClose }: SlipSheetProps): ReactElement {
  const { t } = useTranslation();
  const { subject, details, failure } = useDescribeSlip()(slip);
  const printers = usePrinters();
  const { reprintSlip } = useSlipActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (isPickerOpen) {
    return <PrinterPicker printers={printers} onSelect={(printer) => reprintSlip(slip, printer)} onClose={onClose} />;
  }
  return (
    <Sheet title={subject} subtitle={details} onClose={onClose}>
      <SlipLines content={slip.content} />
      {slip.cause && <Notice tone="red" message={failure} />}
      {slip.printerId !== null && printers.length > 0 && (
        <Button icon="print-outline" label={t('printing.reprint')} onPress={() => setIsPickerOpen(true)} />
      )}
    </Sheet>
  );
}
