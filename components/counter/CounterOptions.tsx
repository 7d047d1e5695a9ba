import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RelaySwitch } from '@/components/printing/RelaySwitch';
import { DividedList } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePrinters } from '@/hooks/printing/usePrinters';
import { usePreferences } from '@/hooks/usePreferences';

/** Includes the print relay, so that the counter's tablet can print without an admin's login. */
export function CounterOptions(): ReactElement {
  const { t } = useTranslation();
  const [{ isSoundEnabled }, setPreferences] = usePreferences();
  const hasPrinters = usePrinters().length > 0;
  const [isOpen, setIsOpen] = useState(false);

  function openSoldOutScreen(): void {
    setIsOpen(false);
    router.navigate('/sold-out');
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" tone="plain" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('counter.title')} onClose={() => setIsOpen(false)}>
          <DividedList>
            <ListRow title={t('counter.soldOutArticles')} onPress={openSoldOutScreen} />
            <SwitchRow
              title={t('counter.sound')}
              value={isSoundEnabled}
              onChange={(value) => setPreferences({ isSoundEnabled: value })}
            />
            {hasPrinters && <RelaySwitch />}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}
