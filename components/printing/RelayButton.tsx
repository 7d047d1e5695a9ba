import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePrinters } from '@/hooks/printing/usePrinters';
import { useRelaySwitch } from '@/hooks/printing/usePrintRelay';
import { RelaySwitch } from './RelaySwitch';

/** Lets the counter's tablet, which stays in the Wi-Fi and on its charger, print without an admin's login. */
export function RelayButton(): ReactElement | null {
  const { t } = useTranslation();
  const [isRelaying] = useRelaySwitch();
  const [isOpen, setIsOpen] = useState(false);
  if (usePrinters().length === 0) return null;

  return (
    <>
      <IconButton
        icon={isRelaying ? 'print' : 'print-outline'}
        tone={isRelaying ? 'green' : 'plain'}
        label={t('printing.relay.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('printing.title')} onClose={() => setIsOpen(false)}>
          <Text color="muted">{t('printing.relay.explanation')}</Text>
          <RelaySwitch />
        </Sheet>
      )}
    </>
  );
}
