import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Row } from '@/components/ui/Layout';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SidePanel } from '@/components/ui/SidePanel';
import { BAR_MAX_SCALE, SPACING } from '@/constants/theme';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { PaymentControls } from './PaymentControls';
import { PaymentResult } from './PaymentResult';

interface PaymentLayoutProps {
  payment: PaymentState;
  /** What is being paid. */
  children: ReactNode;
}

/** Puts the payment beside the bill, in a panel below it, or after it on short screens. */
export function PaymentLayout({ payment, children }: PaymentLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const amount = useFormatMoney()(Math.abs(payment.dueCents));
  const controls = payment.totalCents >= 0 && <PaymentControls payment={payment} />;
  const footer = (
    <>
      <PaymentResult payment={payment} isCompact={isShort} />
      {/* The button sits where "Send & pay" was, and another device can change the total at any moment. */}
      <DoubleTapGuard resetKey={payment.totalCents}>
        <Button
          variant="confirm"
          maxScale={BAR_MAX_SCALE}
          icon="checkmark"
          label={t(payment.dueCents < 0 ? 'payment.payOut' : 'payment.take', { amount })}
          isDisabled={!payment.canPay}
          onPress={payment.pay}
        />
      </DoubleTapGuard>
    </>
  );

  if (isWide) {
    return (
      <Row fills gap="none" align="stretch">
        <ScrollBody>{children}</ScrollBody>
        <SidePanel>
          <ScrollBody footer={footer}>{controls}</ScrollBody>
        </SidePanel>
      </Row>
    );
  }
  if (isShort) {
    return (
      <ScrollBody footer={footer}>
        {children}
        {controls && <Card style={styles.fullWidthCard}>{controls}</Card>}
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <BottomBar isPanel>
        {controls}
        {footer}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  fullWidthCard: { marginHorizontal: -SPACING.gutter },
});
