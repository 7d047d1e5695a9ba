import type { Printer } from '@wimpel/domain/printing/printer';
import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import type { PrintingOverview } from '@wimpel/domain/printing/printProtocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useMenu } from '@/hooks/festival/useFestivalView';

interface PrinterRowProps {
  printer: Printer;
  overview: PrintingOverview | undefined;
  onPress: () => void;
}

function PrinterBadge({ lastSlip }: { lastSlip: Slip | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!lastSlip) return <Badge tone="gray" label={t('printing.printerStates.untested')} />;
  if (lastSlip.cause) return <Badge tone="red" icon="alert-circle" label={t(`printing.causes.${lastSlip.cause}`)} />;
  if (lastSlip.isUnconfirmed) return <Badge tone="amber" label={t('printing.printerStates.unconfirmed')} />;
  return <Badge tone="green" icon="checkmark" label={t('printing.printerStates.ready')} />;
}

export function PrinterRow({ printer, overview, onPress }: PrinterRowProps): ReactElement {
  const { t } = useTranslation();
  const categories = useMenu().categories.filter(({ id }) => printer.categoryIds.includes(id));
  return (
    <ListRow
      title={printer.name}
      subtitle={categories.map(({ name }) => name).join(', ') || t('printing.noCategories')}
      leading={<IconCircle icon="print" tone="sky" />}
      trailing={overview && <PrinterBadge lastSlip={overview.lastSlipByPrinterId[printer.id]} />}
      onPress={onPress}
    />
  );
}
