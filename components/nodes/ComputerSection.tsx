import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { QrCode } from '@/components/ui/QrCode';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePairingActions } from '@/hooks/nodes/useConnectionReport';
import { useOnSiteNode } from '@/hooks/nodes/useNodes';
import { formatNodeAddress } from '@/utils/formatNodeAddress';
import { PairingPasswordSheet } from './PairingPasswordSheet';

export function ComputerSection({ canUnpair }: { canUnpair: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const onSiteNode = useOnSiteNode();
  const { unpairComputer } = usePairingActions();
  const [openSheet, setOpenSheet] = useState<'address' | 'unpair' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!onSiteNode && !canUnpair) return null;

  return (
    <Section title={t('nodes.computer')}>
      <ListCard>
        {onSiteNode && (
          <ListRow
            title={t('nodes.connectPhone')}
            subtitle={formatNodeAddress(onSiteNode.url)}
            leading={<IconCircle icon="qr-code" tone="blue" />}
            onPress={() => setOpenSheet('address')}
          />
        )}
        {canUnpair && (
          <ListRow
            title={t('nodes.unpair')}
            titleColor="red"
            subtitle={t('nodes.unpairHint')}
            leading={<IconCircle icon="unlink" tone="red" />}
            onPress={() => setOpenSheet('unpair')}
          />
        )}
      </ListCard>
      {openSheet === 'address' && onSiteNode && (
        <Sheet title={t('nodes.connectPhone')} subtitle={formatNodeAddress(onSiteNode.url)} onClose={closeSheet}>
          <QrCode value={onSiteNode.url} label={t('nodes.address')} />
          <Text color="muted" align="center">
            {t('nodes.connectPhoneHint')}
          </Text>
        </Sheet>
      )}
      {openSheet === 'unpair' && (
        <PairingPasswordSheet
          title={t('nodes.unpair')}
          message={t('nodes.unpairWarning')}
          submitButton={{ label: t('nodes.confirmUnpair'), variant: 'danger' }}
          onSubmit={unpairComputer}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
