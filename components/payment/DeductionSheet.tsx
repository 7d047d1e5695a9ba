import { sumDepositReturns, type DepositReturn } from '@wimpel/domain/receipts/receiptContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScanner } from '@/components/scanning/CodeScanner';
import type { ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFormatMoney } from '@/hooks/useLanguage';
import { DepositReturnSheet } from './DepositReturnSheet';

export type DeductionKind = 'deposit' | 'voucher';

interface DeductionSheetProps {
  kind: DeductionKind;
  payment: PaymentState;
  onClose: () => void;
}

/** Adds returned deposit or a voucher to a payment. */
export function DeductionSheet({ kind, payment, onClose }: DeductionSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();

  function applyVoucher(text: string): void {
    payment.applyVoucher(text);
    onClose();
  }

  function getDeductButton(depositReturns: DepositReturn[]): ButtonProps {
    return {
      label: t('payment.deduct', { amount: formatMoney(sumDepositReturns(depositReturns)) }),
      onPress() {
        payment.setDepositReturns(depositReturns);
        onClose();
      },
    };
  }

  if (kind === 'deposit')
    return <DepositReturnSheet initialReturns={payment.depositReturns} getButton={getDeductButton} onClose={onClose} />;
  return (
    <Sheet title={t('payment.redeemVoucher')} onClose={onClose}>
      <CodeScanner hint={t('payment.voucherHint')} label={t('payment.voucherCode')} onSubmit={applyVoucher} />
    </Sheet>
  );
}
