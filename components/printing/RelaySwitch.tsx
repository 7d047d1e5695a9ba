import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRelaySwitch } from '@/hooks/printing/usePrintRelay';

export function RelaySwitch(): ReactElement {
  const { t } = useTranslation();
  const [isRelaying, setIsRelaying] = useRelaySwitch();
  return (
    <Column>
      <SwitchRow
        title={t('printing.relay.title')}
        subtitle={t('printing.relay.hint')}
        value={isRelaying}
        onChange={setIsRelaying}
      />
      {isRelaying && <Notice tone="green" message={t('printing.relay.active')} />}
    </Column>
  );
}
