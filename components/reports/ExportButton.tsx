import type { Report } from '@wimpel/domain/reports/report';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { ReportExport } from '@/hooks/reports/useReportExport';

interface ExportButtonProps {
  /** Without one, only the fiscal exports are offered. */
  report: Report | undefined;
  scopeName: string;
  reportExport: ReportExport;
  isDisabled: boolean;
}

export function ExportButton({ report, scopeName, reportExport, isDisabled }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'formats' | 'tables' | null>(null);
  const sheetProps = { subtitle: scopeName, onClose: () => setOpenSheet(null) };

  const listReportActions = (loaded: Report): SheetAction[] => [
    {
      label: t('reports.export.pdf'),
      description: t('reports.export.pdfHint'),
      icon: 'document-text',
      tone: 'red',
      onPress: () => reportExport.sharePdf(loaded),
    },
    {
      label: t('reports.export.table'),
      description: t('reports.export.tableHint'),
      icon: 'grid',
      tone: 'green',
      onPress: () => setOpenSheet('tables'),
    },
    {
      label: t('reports.export.lines'),
      description: t('reports.export.linesHint'),
      icon: 'list',
      tone: 'blue',
      onPress: () => reportExport.shareOrderLines(loaded),
    },
  ];
  const listTableActions = (loaded: Report): SheetAction[] =>
    reportExport.listTables(loaded).map((table) => ({
      label: table.title,
      icon: 'grid',
      tone: 'green',
      onPress: () => reportExport.shareTable(table),
    }));
  const fiscalAction: SheetAction = {
    label: t('reports.export.fiscal'),
    description: t('reports.export.fiscalHint'),
    icon: 'briefcase',
    tone: 'violet',
    onPress: () => router.navigate('/reports/exports'),
  };

  return (
    <>
      <IconButton
        icon="share-outline"
        tone="blue"
        label={t('reports.export.title')}
        isDisabled={isDisabled}
        onPress={() => setOpenSheet('formats')}
      />
      {openSheet === 'formats' && (
        <ActionSheet
          {...sheetProps}
          title={t('reports.export.title')}
          actions={[...(report ? listReportActions(report) : []), fiscalAction]}
        />
      )}
      {openSheet === 'tables' && report && (
        <ActionSheet {...sheetProps} title={t('reports.export.table')} actions={listTableActions(report)} />
      )}
    </>
  );
}
