import { LIMITS } from '@wimpel/domain/common/limits';
import type { MenuItem, MenuTile } from '@wimpel/domain/menu/buildMenu';
import { addUnit, DEFAULT_LINE_OPTIONS, removeUnit } from '@wimpel/domain/orders/cart';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { DeclarationText } from '@/components/ui/DeclarationText';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useCartCount, useUpdateCart } from '@/hooks/ordering/useCart';
import { useLowPortionCount } from '@/hooks/stock/useStock';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { PortionsBadge } from './PortionsBadge';

interface VariantSheetProps {
  tableNo: number;
  tile: MenuTile;
  onClose: () => void;
}

function VariantRow({ tableNo, item }: { tableNo: number; item: MenuItem }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const cartCount = useCartCount(tableNo, [item.id]);
  const updateCart = useUpdateCart(tableNo);
  const language = useLanguage();
  const portionCount = useLowPortionCount([item]);
  const details = compact([
    item.isSoldOut ? t('ordering.soldOut') : formatMoney(item.article.priceCents),
    item.depositCents > 0 && t('ordering.plusDeposit', { amount: formatMoney(item.depositCents) }),
  ]);

  function changeCount(count: number): void {
    if (count > cartCount) updateCart((cart) => addUnit(cart, { articleId: item.id, ...DEFAULT_LINE_OPTIONS }));
    else updateCart((cart) => removeUnit(cart, (unit) => unit.articleId === item.id));
  }

  return (
    <ListRow
      title={item.label}
      titleColor={item.isSoldOut ? 'muted' : 'text'}
      subtitle={details.join(' · ')}
      footnote={
        <>
          <DeclarationText declaration={item.declaration} language={language} />
          {portionCount !== null && <PortionsBadge portionCount={portionCount} />}
        </>
      }
      trailing={
        <Stepper
          name={item.label}
          value={cartCount}
          max={item.isSoldOut ? 0 : LIMITS.quantity}
          onChange={changeCount}
        />
      }
    />
  );
}

export function VariantSheet({ tableNo, tile, onClose }: VariantSheetProps): ReactElement {
  const { t } = useTranslation();
  const cartCount = useCartCount(
    tableNo,
    tile.items.map((item) => item.id),
  );
  const [{ article, category }] = tile.items;

  return (
    <Sheet
      title={tile.label}
      subtitle={category.name}
      leading={<FoodIcon icon={article.icon} tone={category.color} size={48} />}
      onClose={onClose}
    >
      <DividedList>
        {tile.items.map((item) => (
          <VariantRow key={item.id} tableNo={tableNo} item={item} />
        ))}
      </DividedList>
      <Button
        label={cartCount > 0 ? `${t('common.done')} · ${t('ordering.inCart', { total: cartCount })}` : t('common.done')}
        onPress={onClose}
      />
    </Sheet>
  );
}
