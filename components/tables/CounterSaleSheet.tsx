import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { usePreferences } from '@/hooks/usePreferences';
import { TableDisplay } from './TableDisplay';
import { TableNumberPad } from './TableNumberPad';

/** Starts selling everything on one table number. */
export function CounterSaleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { festivalId } = useFestivalContext();
  const [, setPreferences] = usePreferences();
  const [tableNo, setTableNo] = useState(0);
  const [isDelivered, setIsDelivered] = useState(true);

  function startSale(): void {
    setPreferences({ counterSale: { festivalId, tableNo, isDelivered } });
    onClose();
    router.navigate(`/table/${tableNo}`);
  }

  return (
    <Sheet title={t('tables.counterSale')} subtitle={t('tables.counterSaleHint')} onClose={onClose}>
      <TableDisplay tableNo={tableNo} />
      <TableNumberPad onChange={setTableNo} />
      <SwitchRow
        title={t('tables.handOver')}
        subtitle={t('tables.handOverHint')}
        value={isDelivered}
        onChange={setIsDelivered}
      />
      <Button label={t('tables.startSelling')} isDisabled={tableNo === 0} onPress={startSale} />
    </Sheet>
  );
}
