import { LIMITS } from '@wimpel/domain/common/limits';
import { calculateLineTotal } from '@wimpel/domain/orders/calculateLineTotal';
import { addUnit, getLineKey, removeUnit } from '@wimpel/domain/orders/cart';
import type { DraftLine } from '@wimpel/domain/orders/createOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { DividedList } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useCart, useUpdateCart } from '@/hooks/ordering/useCart';
import { useFormatMoney } from '@/hooks/useLanguage';
import { describeLineOptions } from '@/utils/describeLineOptions';

interface CartLinesProps {
  tableNo: number;
  onEdit: (line: DraftLine) => void;
}

export function CartLines({ tableNo, onEdit }: CartLinesProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { lines } = useCart(tableNo);
  const { itemsById } = useMenu();
  const updateCart = useUpdateCart(tableNo);
  const isSoldOut = (line: DraftLine): boolean => itemsById[line.articleId]?.isSoldOut ?? false;

  function changeQuantity(line: DraftLine, qty: number): void {
    if (qty > line.qty) updateCart((cart) => addUnit(cart, line));
    else updateCart((cart) => removeUnit(cart, (unit) => getLineKey(unit) === getLineKey(line)));
  }

  if (lines.length === 0)
    return (
      <ListRow title={t('ordering.emptyCart')} titleColor="muted" leading={<IconCircle icon="basket" tone="gray" />} />
    );
  return (
    <DoubleTapGuard resetKey={lines.length}>
      <DividedList>
        {lines.map((line) => (
          <ListRow
            key={getLineKey(line)}
            title={line.name}
            subtitle={[formatMoney(calculateLineTotal(line, line.qty)), ...describeLineOptions(line, t)].join(' · ')}
            footnote={isSoldOut(line) && <Badge tone="red" label={t('ordering.soldOut')} />}
            trailing={
              <Row gap="none">
                <IconButton
                  icon="create-outline"
                  tone="plain"
                  label={t('ordering.editLine', { name: line.name })}
                  onPress={() => onEdit(line)}
                />
                <Stepper
                  name={line.name}
                  value={line.qty}
                  max={isSoldOut(line) ? line.qty : LIMITS.quantity}
                  onChange={(qty) => changeQuantity(line, qty)}
                />
              </Row>
            }
          />
        ))}
      </DividedList>
    </DoubleTapGuard>
  );
}
