import { calculateDueCents } from '@wimpel/domain/orders/tables';
import { buildReceiptLayout } from '@wimpel/domain/receipts/buildReceiptLayout';
import type { ReceiptDetails } from '@wimpel/domain/receipts/receiptDetails';
import { isReversible } from '@wimpel/domain/receipts/reversedQuantities';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignatureBadge } from '@/components/fiscal/SignatureBadge';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import type { TableProps } from '@/components/tables/TableRoute';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSignatureState } from '@/hooks/receipts/useSignatureState';
import { useTableLines } from '@/hooks/tables/useTableLines';
import { useFormatMoney, useLanguage } from '@/hooks/useLanguage';
import { CashInstruction } from './CashInstruction';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptCard } from './ReceiptCard';
import { SignatureCard } from './SignatureCard';

function NextSteps({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const dueCents = calculateDueCents(useTableLines(tableNo));
  if (useLocalSearchParams().isGuestOrder === 'true') {
    return (
      <Button
        label={t('guests.nextGuest')}
        trailingIcon="arrow-forward"
        onPress={() => router.dismissTo('/guest-orders')}
      />
    );
  }

  const nextTable: ButtonProps = { label: t('receipts.nextTable'), onPress: () => router.dismissTo('/') };
  const remainingBill: ButtonProps = {
    label: t('receipts.remainingBill', { amount: formatMoney(dueCents) }),
    onPress: () => router.dismissTo(`/table/${tableNo}/bill`),
  };

  return dueCents > 0 ? (
    <ButtonRow secondary={nextTable} primary={remainingBill} />
  ) : (
    <Button {...nextTable} trailingIcon="arrow-forward" />
  );
}

export function ReceiptScreen({ receipt, reversals }: ReceiptDetails): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNew = useLocalSearchParams().isNew === 'true';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { signatureState, isLoading } = useSignatureState(receipt);
  const layout = buildReceiptLayout(receipt, language, signatureState);
  const { tableNo, reversal: original } = receipt;
  const nextSteps =
    tableNo === null ? (
      <Button label={t('common.done')} onPress={() => router.dismissTo('/cash')} />
    ) : (
      <NextSteps tableNo={tableNo} />
    );

  return (
    <FestivalScreen
      title={layout.title}
      subtitle={layout.subtitle}
      actions={
        isReversible(receipt, reversals) && (
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
        )
      }
    >
      <ScrollBody footer={isNew && <DoubleTapGuard>{nextSteps}</DoubleTapGuard>}>
        {isNew && <CashInstruction receipt={receipt} />}
        <ReceiptCard
          layout={buildReceiptLayout(receipt, language)}
          badge={!isLoading && <SignatureBadge status={signatureState.status} />}
        />
        <ReceiptActions receipt={receipt} layout={layout} />
        {/* Below the actions, so that they do not move when the signature arrives. */}
        {!isLoading && <SignatureCard state={signatureState} timeZone={receipt.seller.timeZone} />}
        {original && (
          <ListCard>
            <ListRow
              title={t('receipts.numbered', { number: original.number })}
              subtitle={t('receipts.original')}
              leading={<IconCircle icon="receipt" tone="green" />}
              onPress={() => router.push(`/receipt/${original.receiptId}`)}
            />
          </ListCard>
        )}
        {reversals.length > 0 && (
          <ListCard>
            {reversals.map((reversal) => (
              <ListRow
                key={reversal.id}
                title={buildReceiptLayout(reversal, language).title}
                subtitle={reversal.reversal?.reason}
                leading={<IconCircle icon="arrow-undo" tone="red" />}
                onPress={() => router.push(`/receipt/${reversal.id}`)}
              />
            ))}
          </ListCard>
        )}
      </ScrollBody>
      {isMenuOpen && (
        <ActionSheet
          title={layout.title}
          actions={[
            {
              label: t('receipts.createReversal'),
              description: t('receipts.reversalHint'),
              icon: 'arrow-undo',
              tone: 'red',
              onPress: () => router.navigate(`/receipt/${receipt.id}/reverse`),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </FestivalScreen>
  );
}
