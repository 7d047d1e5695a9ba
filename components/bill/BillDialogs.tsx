import { LIMITS } from '@wimpel/domain/common/limits';
import type { LineSelection, LineState } from '@wimpel/domain/orders/orderState';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineOptionsSheet } from '@/components/ordering/LineOptionsSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLineActions } from '@/hooks/bill/useLineActions';
import { usePermission } from '@/hooks/festival/useFestivalView';
import { formatQuantities } from '@/utils/formatQuantities';
import { CancelSheet } from './CancelSheet';
import { MoveSheet } from './MoveSheet';

export type BillDialog =
  | { kind: 'lineActions' | 'paidLineActions' | 'paidLineRefusal' | 'change'; line: LineState }
  | { kind: 'selectionActions' | 'cancellation' | 'writeOff' | 'move'; selections: LineSelection[] };

interface BillDialogsProps {
  dialog: BillDialog;
  onChange: (dialog: BillDialog | null) => void;
}

/** The sheet that is open on the bill. */
export function BillDialogs({ dialog, onChange }: BillDialogsProps): ReactElement {
  const { t } = useTranslation();
  const { changeLine } = useLineActions();
  const canWriteOff = usePermission('manageCash');
  const onClose = (): void => onChange(null);

  const buildActions = (selections: LineSelection[]): SheetAction[] => [
    {
      label: t('bill.move'),
      icon: 'swap-horizontal',
      tone: 'violet',
      onPress: () => onChange({ kind: 'move', selections }),
    },
    {
      label: t('bill.cancelTitle'),
      icon: 'close-circle',
      tone: 'red',
      onPress: () => onChange({ kind: 'cancellation', selections }),
    },
  ];

  switch (dialog.kind) {
    case 'selectionActions': {
      const subtitle = formatQuantities(dialog.selections.map(({ line, qty }) => ({ name: line.name, qty })));
      const writeOffAction: SheetAction = {
        label: t('bill.writeOffTitle'),
        description: t('bill.writeOffHint'),
        icon: 'remove-circle',
        tone: 'amber',
        onPress: () => onChange({ ...dialog, kind: 'writeOff' }),
      };
      return (
        <ActionSheet
          title={t('bill.selectedItems')}
          subtitle={subtitle}
          actions={[...buildActions(dialog.selections), ...(canWriteOff ? [writeOffAction] : [])]}
          onClose={onClose}
        />
      );
    }
    case 'lineActions': {
      const { line } = dialog;
      const changeAction: SheetAction = {
        label: t('bill.change'),
        description: t('bill.changeHint'),
        icon: 'create',
        tone: 'blue',
        onPress: () => onChange({ kind: 'change', line }),
      };
      return (
        <ActionSheet
          title={line.name}
          actions={[changeAction, ...buildActions([{ line, qty: line.unpaidQty }])]}
          onClose={onClose}
        />
      );
    }
    case 'paidLineActions': {
      const { line } = dialog;
      const actions: SheetAction[] = [
        {
          label: t('bill.showReceipt'),
          icon: 'receipt',
          tone: 'green',
          onPress: () => router.navigate(`/receipt/${line.paidReceiptId}`),
        },
        {
          label: t('bill.cancelTitle'),
          icon: 'close-circle',
          tone: 'red',
          onPress: () => onChange({ kind: 'paidLineRefusal', line }),
        },
      ];
      return <ActionSheet title={line.name} subtitle={t('bill.paid')} actions={actions} onClose={onClose} />;
    }
    case 'paidLineRefusal': {
      const openReversal = (): void => {
        onClose();
        router.navigate(`/receipt/${dialog.line.paidReceiptId}/reverse?lineId=${dialog.line.id}`);
      };
      return (
        <ConfirmSheet
          title={t('bill.alreadyPaid')}
          message={t('errors.linePaid')}
          cancelLabel={t('bill.keep')}
          confirm={{ variant: 'primary', label: t('receipts.createReversal'), onPress: openReversal }}
          onClose={onClose}
        />
      );
    }
    case 'change':
      return (
        <LineOptionsSheet
          line={{ ...dialog.line, qty: dialog.line.unpaidQty }}
          quantityField={{ label: t('common.quantity'), max: LIMITS.quantity }}
          onSave={(changes) => changeLine(dialog.line, changes)}
          onClose={onClose}
        />
      );
    case 'cancellation':
    case 'writeOff':
      return <CancelSheet kind={dialog.kind} selections={dialog.selections} onClose={onClose} />;
    case 'move':
      return <MoveSheet lines={dialog.selections.map(({ line }) => line)} onClose={onClose} />;
  }
}
