import { LIMITS } from '@wimpel/domain/common/limits';
import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import type { LineSelection } from '@wimpel/domain/orders/orderState';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';

interface GuestOrderLineProps extends LineSelection {
  onChange: (qty: number) => void;
}

export function GuestOrderLine({ line, qty, onChange }: GuestOrderLineProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const isSoldOut = useMenu().itemsById[line.articleId]?.isSoldOut;
  const details = compact([
    formatMoney(calculateLineTotal(line, 1)),
    line.depositCents > 0 && t('bill.includesDeposit'),
    line.note,
  ]);

  return (
    <ListRow
      title={line.name}
      titleColor={qty === 0 ? 'muted' : 'text'}
      subtitle={details.join(' · ')}
      footnote={isSoldOut && <Badge tone="red" label={t('ordering.soldOut')} />}
      trailing={
        <Stepper name={line.name} value={qty} max={isSoldOut ? line.qty : LIMITS.quantity} onChange={onChange} />
      }
    />
  );
}
