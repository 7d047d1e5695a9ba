import { formatTime } from '@wimpel/domain/formatting/formatDates';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { isKitchenContent } from '@wimpel/domain/printing/slipRecords';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useClub, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';

interface SlipDescription {
  /** The table, or the kind of document. */
  subject: string;
  /** Time, printer and person. */
  details: string;
  /** Printer and cause. */
  failure: string;
}

export function useDescribeSlip(): (slip: Slip) => SlipDescription {
  const { t } = useTranslation();
  const { timeZone } = useClub();
  const getUserName = useGetUserName();
  const printers = useFestivalView((view) => view.settings.printer);

  return ({ content, printerId, userId, requestedAt, cause }) => {
    const printerName =
      printerId === null ? t('printing.counterScreen') : (printers[printerId]?.name ?? t('printing.printer'));
    return {
      subject: isKitchenContent(content)
        ? t(`printing.subjects.${content.kind}`, { tableNo: content.tableNo, fromTableNo: content.fromTableNo })
        : t(`printing.subjects.${content.kind}`),
      details: [formatTime(requestedAt, timeZone), printerName, getUserName(userId)].join(' · '),
      failure: compact([printerName, cause && t(`printing.causes.${cause}`)]).join(': '),
    };
  };
}
