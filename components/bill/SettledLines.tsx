import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import type { LineSelection, LineState } from '@wimpel/domain/orders/orderState';
import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatMoney } from '@/hooks/useLanguage';

interface SettledLinesProps {
  title: string;
  entries: LineSelection[];
  onOpenActions: (line: LineState) => void;
}

/** Lines with nothing to pay: paid ones, or own consumption. */
export function SettledLines({ title, entries, onOpenActions }: SettledLinesProps): ReactElement | null {
  const formatMoney = useFormatMoney();
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {entries.map(({ line, qty }) => (
          <ListRow
            key={line.id}
            title={`${qty} × ${line.name}`}
            subtitle={line.note}
            trailing={<Text color="muted">{formatMoney(calculateLineTotal(line, qty))}</Text>}
            onPress={() => onOpenActions(line)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
