import { isLineDue } from '@wimpel/domain/orders/tables';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CancelSheet } from '@/components/bill/CancelSheet';
import type { TableProps } from '@/components/tables/TableRoute';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTableLines } from '@/hooks/tables/useTableLines';
import { formatQuantities } from '@/utils/formatQuantities';

/** Offers the two ways to settle a table before the festival is closed. */
export function UnpaidTableSheet({ tableNo, onClose }: TableProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isWritingOff, setIsWritingOff] = useState(false);
  const selections = useTableLines(tableNo)
    .filter(isLineDue)
    .map((line) => ({ line, qty: line.unpaidQty }));

  function openBill(): void {
    onClose();
    router.navigate(`/table/${tableNo}/bill`);
  }

  if (isWritingOff) return <CancelSheet kind="writeOff" selections={selections} onClose={onClose} />;
  return (
    <Sheet
      title={t('common.table', { tableNo })}
      subtitle={formatQuantities(selections.map(({ line, qty }) => ({ name: line.name, qty })))}
      onClose={onClose}
    >
      <Text color="muted">{t('closing.tableHint')}</Text>
      <ButtonRow
        secondary={{ variant: 'destructive', label: t('bill.writeOffTitle'), onPress: () => setIsWritingOff(true) }}
        primary={{ label: t('review.openBill'), onPress: openBill }}
      />
    </Sheet>
  );
}
