import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import type { LineState } from '@wimpel/domain/orders/orderState';
import { calculateDueCents } from '@wimpel/domain/orders/tables';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { MoreButton } from '@/components/ui/MoreButton';
import { QuantityRow } from '@/components/ui/QuantityRow';
import { Text } from '@/components/ui/Text';
import type { LineSelectionState } from '@/hooks/bill/useLineSelection';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';
import { describeLineOptions } from '@/utils/describeLineOptions';

interface DueLinesProps {
  lines: LineState[];
  selection: LineSelectionState;
  onOpenActions: (line: LineState) => void;
}

function LineDetails({ line }: { line: LineState }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  // Online, a line is unsent for milliseconds, and a hint that flashes up would move the rows.
  const isOnline = useFestivalView((view) => view.connection === 'online');
  const details = compact([
    line.unpaidQty > 1 && `${line.unpaidQty} × ${formatMoney(calculateLineTotal(line, 1))}`,
    line.depositCents > 0 && t('bill.includesDeposit'),
    ...describeLineOptions(line, t),
  ]);

  return (
    <>
      {details.length > 0 && (
        <Text variant="caption" color="muted">
          {details.join(' · ')}
        </Text>
      )}
      {line.isUnsent && !isOnline && (
        <Text variant="caption" weight="medium" color="amber">
          {t('sync.notInKitchen')}
        </Text>
      )}
    </>
  );
}

export function DueLines({ lines, selection, onOpenActions }: DueLinesProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <ListCard>
      <QuantityRow
        name={t('bill.all')}
        amount={formatMoney(calculateDueCents(lines))}
        value={selection.isAllSelected ? 1 : 0}
        max={1}
        onChange={selection.toggleAll}
      />
      {lines.map((line) => (
        <QuantityRow
          key={line.id}
          name={line.name}
          details={<LineDetails line={line} />}
          amount={formatMoney(calculateLineTotal(line, 1))}
          value={selection.getSelectedQty(line)}
          max={line.unpaidQty}
          onChange={(qty) => selection.setSelectedQty(line, qty)}
          action={<MoreButton name={line.name} onPress={() => onOpenActions(line)} />}
        />
      ))}
    </ListCard>
  );
}
