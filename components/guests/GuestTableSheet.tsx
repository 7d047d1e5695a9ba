import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableNumberPad } from '@/components/tables/TableNumberPad';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface GuestTableSheetProps {
  onSelect: (tableNo: number) => void;
  onClose: () => void;
}

export function GuestTableSheet({ onSelect, onClose }: GuestTableSheetProps): ReactElement {
  const { t } = useTranslation();
  const [tableNo, setTableNo] = useState(0);

  function confirmTable(): void {
    onSelect(tableNo);
    onClose();
  }

  return (
    <Sheet title={t('guests.changeTable')} onClose={onClose}>
      <Text aria-live="polite" variant="display" align="center" color={tableNo > 0 ? 'text' : 'muted'}>
        {tableNo > 0 ? tableNo : '–'}
      </Text>
      <TableNumberPad onChange={setTableNo} />
      <Button label={t('common.apply')} isDisabled={tableNo === 0} onPress={confirmTable} />
    </Sheet>
  );
}
