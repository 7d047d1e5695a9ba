import type { UseQueryResult } from '@tanstack/react-query';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { Printer } from '@wimpel/domain/printing/printer';
import type { PrintingOverview } from '@wimpel/domain/printing/printProtocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useTestPrint } from '@/hooks/printing/useTestPrint';

interface PrinterSheetProps {
  printer: Printer;
  overview: UseQueryResult<PrintingOverview>;
  onClose: () => void;
}

function TestResult({ cause, isUnconfirmed }: Slip): ReactElement {
  const { t } = useTranslation();
  if (cause)
    return <Notice tone="red" message={`${t(`printing.causes.${cause}`)}. ${t(`printing.remedies.${cause}`)}`} />;
  if (isUnconfirmed) return <Notice tone="blue" message={t('printing.test.sent')} />;
  return <Notice tone="green" message={t('printing.test.printed')} />;
}

export function PrinterSheet({ printer, overview, onClose }: PrinterSheetProps): ReactElement {
  const { t } = useTranslation();
  const test = useTestPrint(printer, overview.data?.recentSlips ?? [], overview.refetch);

  function editPrinter(): void {
    onClose();
    router.navigate(`/admin/printers/${printer.id}`);
  }

  return (
    <Sheet
      title={printer.name}
      subtitle={`${printer.host}:${printer.port} · ${t(`printing.form.paperWidths.columns${printer.columnCount}`)}`}
      leading={<IconCircle icon="print" tone="sky" />}
      onClose={onClose}
    >
      {/* A hanging printer is silent too, so only a person can tell that this model never answers. */}
      {test.result?.isUnconfirmed && printer.hasStatusReplies ? (
        <>
          <Notice tone="amber" message={t('printing.test.unconfirmed')} />
          <Button
            variant="secondary"
            label={t('printing.test.acceptUnconfirmed')}
            onPress={test.disableStatusReplies}
          />
        </>
      ) : (
        test.result && <TestResult {...test.result} />
      )}
      <ErrorNotice error={test.error} />
      <ButtonRow
        secondary={{ label: t('printing.edit'), onPress: editPrinter }}
        primary={{ label: t('printing.test.start'), isLoading: test.isRunning, onPress: test.start }}
      />
    </Sheet>
  );
}
