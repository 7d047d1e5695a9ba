import { getLineKey, setLineOptions } from '@wimpel/domain/orders/cart';
import type { DraftLine } from '@wimpel/domain/orders/createOrder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCart } from '@/hooks/ordering/useCart';
import { LineOptionsSheet } from './LineOptionsSheet';

interface CartLineSheetProps {
  tableNo: number;
  line: DraftLine;
  /** How many of the line's units the options apply to at first. */
  initialQty: number;
  onClose: () => void;
}

export function CartLineSheet({ tableNo, line, initialQty, onClose }: CartLineSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateCart = useUpdateCart(tableNo);
  return (
    <LineOptionsSheet
      line={{ ...line, qty: initialQty }}
      quantityField={line.qty > 1 ? { label: t('ordering.appliesTo'), max: line.qty, showsMax: true } : null}
      onSave={({ qty, ...options }) => updateCart((cart) => setLineOptions(cart, getLineKey(line), qty, options))}
      onClose={onClose}
    />
  );
}
