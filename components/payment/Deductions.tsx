import { listDepositOptions } from '@wimpel/domain/receipts/depositReturns';
import { sumDepositReturns } from '@wimpel/domain/receipts/receiptContent';
import { formatPromotionValue, formatVoucherCode } from '@wimpel/domain/vouchers/promotion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PaymentState } from '@/hooks/bill/usePayment';
import { useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { formatQuantities } from '@/utils/formatQuantities';
import type { DeductionKind } from './DeductionSheet';

function DeductionRow({
  name,
  details,
  cents,
  onRemove,
}: {
  name: string;
  details: string;
  cents: number;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      title={name}
      subtitle={details}
      trailing={
        <Row gap="none">
          <Text variant="heading" color="green">
            {formatMoney(-cents)}
          </Text>
          <IconButton icon="close" tone="plain" label={t('payment.remove', { name })} onPress={onRemove} />
        </Row>
      }
    />
  );
}

interface DeductionsProps {
  payment: PaymentState;
  /** The screen holds the sheet, because this component is mounted again when the phone rotates. */
  onAdd: (kind: DeductionKind) => void;
}

/** The returned deposit and the voucher of a payment, with the chips that add them. */
export function Deductions({ payment, onAdd }: DeductionsProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const language = useLanguage();
  const hasDeposit = listDepositOptions(useMenu()).length > 0;
  const acceptsVouchers = useFestival().modules.vouchers;
  const { voucher, discountCents, depositReturns } = payment;
  const forfeitedCents = voucher?.promotion.kind === 'fixed' ? voucher.promotion.value - discountCents : 0;

  return (
    <>
      {(voucher || depositReturns.length > 0) && (
        <ListCard>
          {depositReturns.length > 0 && (
            <DeductionRow
              name={t('payment.depositReturn')}
              details={formatQuantities(
                depositReturns.map(({ count, depositCents }) => ({ qty: count, name: formatMoney(depositCents) })),
              )}
              cents={sumDepositReturns(depositReturns)}
              onRemove={() => payment.setDepositReturns([])}
            />
          )}
          {voucher && (
            <DeductionRow
              name={voucher.promotion.name}
              details={`${formatVoucherCode(voucher.promotion, voucher.code)} · ${formatPromotionValue(voucher.promotion, language)}`}
              cents={discountCents}
              onRemove={payment.removeVoucher}
            />
          )}
        </ListCard>
      )}
      {forfeitedCents > 0 && (
        <Notice tone="amber" message={t('payment.forfeited', { amount: formatMoney(forfeitedCents) })} />
      )}
      <Row wraps>
        {hasDeposit && <Chip icon="refresh" label={t('payment.depositReturn')} onPress={() => onAdd('deposit')} />}
        {acceptsVouchers && !voucher && (
          <Chip icon="pricetag-outline" label={t('payment.voucher')} onPress={() => onAdd('voucher')} />
        )}
      </Row>
    </>
  );
}
