import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { usePrinters, usePrintingOverview } from '@/hooks/printing/usePrinters';

export function PrintersAdminRow(): ReactElement {
  const { t } = useTranslation();
  const printers = usePrinters();
  const { data: overview } = usePrintingOverview();

  function describePrinters(): string {
    const names = printers.map((printer) => printer.name);
    const last = names.pop() ?? t('printing.emptyTitle');
    return names.length > 0 ? t('printing.nameList', { others: names.join(', '), last }) : last;
  }

  function describeStates(): string | null {
    const states = printers.map(({ id }) => overview?.lastSlipByPrinterId[id]?.state);
    const faultCount = states.filter((state) => state === 'failed').length;
    if (faultCount > 0) return t('printing.faultCount', { count: faultCount });
    if (states.length === 0 || states.includes(undefined)) return null;
    return states.length === 2 ? t('printing.bothReady') : t('printing.ready', { count: states.length });
  }

  const summary = compact([describePrinters(), describeStates()]).join(' · ');
  return <LinkRow title={t('printing.title')} summary={summary} icon="print" tone="sky" href="/admin/printers" />;
}
