import { calculateCartTotal, isCartFull, type PricedCartLine } from '@wimpel/domain/guests/guestCart';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useLanguage';
import { openCart } from '../hooks/useRoute';
import { useTexts } from '../hooks/useTexts';

export function CartBar({ lines }: { lines: PricedCartLine[] }): ReactElement {
  const { t } = useTranslation();
  const texts = useTexts();
  const total = useFormatMoney()(calculateCartTotal(lines));
  return (
    <>
      {isCartFull(lines) && <Notice tone="amber" message={texts.cartFull} />}
      <Row gap="gutter">
        <Column role="status" gap="none">
          <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
            {t('common.itemCount', { count: sumBy(lines, (line) => line.qty) })}
          </Text>
          <Text variant="amount" maxScale={1}>
            {total}
          </Text>
        </Column>
        <Button
          label={texts.viewCart}
          trailingIcon="arrow-forward"
          maxScale={BAR_MAX_SCALE}
          style={styles.button}
          onPress={openCart}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
