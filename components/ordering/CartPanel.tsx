import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { DraftLine } from '@wimpel/domain/orders/createOrder';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { TableProps } from '@/components/tables/TableRoute';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SidePanel } from '@/components/ui/SidePanel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_MAX_SCALE, SPACING } from '@/constants/theme';
import { useCart } from '@/hooks/ordering/useCart';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { AllergensSheet } from './AllergensSheet';
import { CartLines } from './CartLines';
import { CartLineSheet } from './CartLineSheet';
import { LastUnitRow } from './LastUnitRow';
import { SendButtons } from './SendButtons';

/** The cart: a bar below the grid, or a column beside it on wide screens. */
export function CartPanel({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { units, totalCents, soldOutCount } = useCart(tableNo);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [edit, setEdit] = useState<{ line: DraftLine; initialQty: number } | null>(null);
  const [allergensItem, setAllergensItem] = useState<MenuItem | null>(null);
  const total = useFormatMoney()(totalCents);
  const itemCount = t('common.itemCount', { count: units.length });
  const soldOutWarning = soldOutCount > 0 ? t('menu.soldOutCount', { total: soldOutCount }) : null;
  const cartLines = <CartLines tableNo={tableNo} onEdit={(line) => setEdit({ line, initialQty: line.qty })} />;

  const bar = (
    <BottomBar>
      <LastUnitRow
        tableNo={tableNo}
        onEdit={(line) => setEdit({ line, initialQty: 1 })}
        onShowAllergens={setAllergensItem}
      />
      <Touchable
        aria-label={compact([t('ordering.cart'), itemCount, total, soldOutWarning]).join(', ')}
        hitSlop={SPACING.xs}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row style={styles.summary}>
          <Text variant="heading" color={soldOutWarning ? 'red' : 'text'} maxScale={BAR_MAX_SCALE}>
            {soldOutWarning ?? itemCount}
          </Text>
          <Icon name="chevron-up" size={18} color="muted" />
          <Text variant="amount" align="right" maxScale={1.1} style={styles.total}>
            {total}
          </Text>
        </Row>
      </Touchable>
      <SendButtons tableNo={tableNo} isDisabled={units.length === 0} />
    </BottomBar>
  );

  return (
    <>
      {isWide ? (
        <SidePanel>
          <ScrollView contentContainerStyle={styles.lines}>{cartLines}</ScrollView>
          {bar}
        </SidePanel>
      ) : (
        bar
      )}
      {isSheetOpen && !edit && (
        <Sheet title={t('ordering.cart')} subtitle={`${itemCount} · ${total}`} onClose={() => setIsSheetOpen(false)}>
          {cartLines}
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
      {allergensItem && <AllergensSheet item={allergensItem} onClose={() => setAllergensItem(null)} />}
      {edit && <CartLineSheet tableNo={tableNo} {...edit} onClose={() => setEdit(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 40 },
  total: { flexGrow: 1 },
  lines: { paddingHorizontal: SPACING.gutter },
});
