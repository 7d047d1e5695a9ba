import { LIMITS } from '@wimpel/domain/common/limits';
import {
  calculateDepositOutstanding,
  listDepositOptions,
  type DepositOption,
} from '@wimpel/domain/receipts/depositReturns';
import type { DepositReturn } from '@wimpel/domain/receipts/receiptContent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useFestivalView, useMenu } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';

const BULK_STEP = 10;

interface DepositReturnSheetProps {
  initialReturns?: DepositReturn[];
  /** Returns the sheet's button for what has been counted so far. */
  getButton: (depositReturns: DepositReturn[]) => ButtonProps;
  onClose: () => void;
}

function isSameDeposit(depositReturn: DepositReturn, option: DepositOption): boolean {
  return depositReturn.depositCents === option.depositCents && depositReturn.vatRate === option.vatRate;
}

/** Counts returned glasses and bottles by deposit value. */
export function DepositReturnSheet({ initialReturns = [], getButton, onClose }: DepositReturnSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const options = listDepositOptions(useMenu());
  const outstandingCents = useFestivalView(calculateDepositOutstanding);
  const [depositReturns, setDepositReturns] = useState(initialReturns);

  function setCount(option: DepositOption, count: number): void {
    const others = depositReturns.filter((depositReturn) => !isSameDeposit(depositReturn, option));
    const { depositCents, vatRate } = option;
    setDepositReturns(
      count === 0 ? others : [...others, { depositCents, vatRate, count: Math.min(count, LIMITS.quantity) }],
    );
  }

  return (
    <Sheet
      title={t('payment.depositReturn')}
      subtitle={t('payment.depositOutstanding', { amount: formatMoney(outstandingCents) })}
      ignoresGestures={depositReturns.length > 0}
      onClose={onClose}
    >
      <DividedList>
        {options.map((option) => {
          const name = t('payment.depositValue', { amount: formatMoney(option.depositCents) });
          const count = depositReturns.find((depositReturn) => isSameDeposit(depositReturn, option))?.count ?? 0;
          return (
            <ListRow
              key={`${option.depositCents}/${option.vatRate}`}
              title={name}
              subtitle={option.articleNames.slice(0, 3).join(', ')}
              trailing={
                <Row gap="xs">
                  <Stepper
                    name={name}
                    value={count}
                    max={LIMITS.quantity}
                    onChange={(value) => setCount(option, value)}
                  />
                  <Chip
                    label={`+${BULK_STEP}`}
                    accessibilityLabel={t('payment.addSeveral', { step: BULK_STEP, name })}
                    onPress={() => setCount(option, count + BULK_STEP)}
                  />
                </Row>
              }
            />
          );
        })}
      </DividedList>
      <Button {...getButton(depositReturns)} />
    </Sheet>
  );
}
