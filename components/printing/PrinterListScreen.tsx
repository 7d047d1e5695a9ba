import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { LinkRow } from '@/components/shell/LinkRow';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { usePrinters, usePrintingOverview } from '@/hooks/printing/usePrinters';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { FailedSlipCard } from './FailedSlipCard';
import { PrinterRow } from './PrinterRow';
import { PrinterSheet } from './PrinterSheet';
import { RelaySwitch } from './RelaySwitch';

export function PrinterListScreen(): ReactElement {
  const { t } = useTranslation();
  const printers = usePrinters();
  const overview = usePrintingOverview();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPrinter = printers.find(({ id }) => id === selectedId);
  const hasPrinters = printers.length > 0;
  const failedSlips = overview.data?.failedSlips ?? [];

  return (
    <FestivalScreen title={t('printing.title')} subtitle={useFestival().name}>
      <ScrollBody
        footer={<Button icon="add" label={t('printing.add')} onPress={() => router.navigate('/admin/printers/new')} />}
      >
        {hasPrinters && overview.error && (
          <RetryNotice
            message={t('printing.statesUnknown', { cause: getErrorMessage(overview.error, t) })}
            onRetry={overview.refetch}
          />
        )}
        {!hasPrinters ? (
          <EmptyCard icon="print" title={t('printing.emptyTitle')} message={t('printing.emptyMessage')} />
        ) : (
          <>
            <ListCard>
              {printers.map((printer) => (
                <PrinterRow
                  key={printer.id}
                  printer={printer}
                  overview={overview.data}
                  onPress={() => setSelectedId(printer.id)}
                />
              ))}
            </ListCard>
            <Card>
              <RelaySwitch />
            </Card>
          </>
        )}
        <ListCard>
          <LinkRow
            title={t('printing.slips')}
            summary={t('printing.slipsHint')}
            icon="receipt"
            tone="violet"
            href="/admin/printers/slips"
          />
        </ListCard>
        {hasPrinters && overview.isPending && (
          <Skeleton>
            <SkeletonRows rowCount={1} />
          </Skeleton>
        )}
        {failedSlips.length > 0 && (
          <Section title={t('printing.failureCount', { count: failedSlips.length })}>
            {failedSlips.map((slip) => (
              <FailedSlipCard key={slip.id} slip={slip} />
            ))}
          </Section>
        )}
      </ScrollBody>
      {selectedPrinter && (
        <PrinterSheet printer={selectedPrinter} overview={overview} onClose={() => setSelectedId(null)} />
      )}
    </FestivalScreen>
  );
}
