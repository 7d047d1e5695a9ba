import { createDepositReturn, listDepositOptions } from '@wimpel/domain/receipts/depositReturns';
import { sumDepositReturns, type DepositReturn } from '@wimpel/domain/receipts/receiptContent';
import { filterRecords } from '@wimpel/domain/sync/records';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepositReturnSheet } from '@/components/payment/DepositReturnSheet';
import { ActionTile } from '@/components/ui/ActionTile';
import { Row } from '@/components/ui/Layout';
import { useCommit } from '@/hooks/festival/useCommit';
import { useClub, useMenu, usePermission } from '@/hooks/festival/useFestivalView';
import { useAction } from '@/hooks/useAction';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useNewId } from '@/hooks/useNewId';
import { CashBookSheet } from './CashBookSheet';

function DepositPayoutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const commit = useCommit();
  const actionId = useNewId();
  const club = useClub();

  const payOut = useAction(async (depositReturns: DepositReturn[]) => {
    const records = await commit((context) => createDepositReturn(club, depositReturns, context), actionId);
    const [receipt] = filterRecords(records, 'receipt');
    onClose();
    if (receipt) router.navigate(`/receipt/${receipt.id}?isNew=true`);
  });

  return (
    <DepositReturnSheet
      getButton={(depositReturns) => ({
        variant: 'confirm',
        label: t('payment.payOut', { amount: formatMoney(sumDepositReturns(depositReturns)) }),
        isDisabled: depositReturns.length === 0,
        onPress: () => payOut(depositReturns),
      })}
      onClose={onClose}
    />
  );
}

/** `shiftId` is undefined while no shift is open. */
export function CashActions({ shiftId }: { shiftId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const isLead = usePermission('manageCash');
  const hasDeposit = listDepositOptions(useMenu()).length > 0;
  const [sheet, setSheet] = useState<'deposit' | 'cashBook' | null>(null);
  if (!isLead && !shiftId) return null;

  return (
    <Row wraps align="stretch">
      {isLead && hasDeposit && (
        <ActionTile icon="refresh" tone="sky" label={t('cash.depositReturn')} onPress={() => setSheet('deposit')} />
      )}
      {isLead && (
        <ActionTile
          icon="swap-vertical"
          tone="violet"
          label={t('cash.cashBook')}
          onPress={() => setSheet('cashBook')}
        />
      )}
      {shiftId && (
        <ActionTile
          icon="lock-closed"
          tone="amber"
          label={t('cash.closeShift')}
          onPress={() => router.navigate(`/shifts/${shiftId}/close`)}
        />
      )}
      {sheet === 'deposit' && <DepositPayoutSheet onClose={() => setSheet(null)} />}
      {sheet === 'cashBook' && <CashBookSheet onClose={() => setSheet(null)} />}
    </Row>
  );
}
