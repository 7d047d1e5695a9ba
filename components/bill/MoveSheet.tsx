import type { LineState } from '@wimpel/domain/orders/orderState';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableDisplay } from '@/components/tables/TableDisplay';
import { TableNumberPad } from '@/components/tables/TableNumberPad';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useLineActions } from '@/hooks/bill/useLineActions';
import { useAction } from '@/hooks/useAction';
import { formatQuantities } from '@/utils/formatQuantities';

interface MoveSheetProps {
  lines: LineState[];
  onClose: () => void;
}

export function MoveSheet({ lines, onClose }: MoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { moveLines } = useLineActions();
  const [tableNo, setTableNo] = useState(0);
  const isValidTarget = tableNo > 0 && lines.every((line) => line.tableNo !== tableNo);

  const confirmMove = useAction(async () => {
    await moveLines(lines, tableNo);
    showToast({ tone: 'green', message: t('bill.moved', { tableNo }) });
    onClose();
  });

  return (
    <Sheet
      title={t('bill.move')}
      subtitle={formatQuantities(lines.map(({ name, unpaidQty }) => ({ name, qty: unpaidQty })))}
      onClose={onClose}
    >
      <TableDisplay tableNo={tableNo} />
      <TableNumberPad onChange={setTableNo} />
      <Button
        label={isValidTarget ? t('bill.moveTo', { tableNo }) : t('bill.chooseOtherTable')}
        isDisabled={!isValidTarget}
        onPress={confirmMove}
      />
    </Sheet>
  );
}
