import type { HistoryEntry } from '@wimpel/domain/history/historyEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { Text } from '@/components/ui/Text';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { useCorrectionForm } from '@/hooks/cash/cashBookForms';
import { useFormatMoney } from '@/hooks/useLanguage';

interface CorrectionSheetProps {
  /** A cash book entry of this device. */
  entry: HistoryEntry;
  onClose: () => void;
}

export function CorrectionSheet({ entry, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useCorrectionForm(entry.id, onClose);
  const amount = useFormatMoney()(-(entry.amountCents ?? 0), { isSigned: true });

  return (
    <FormSheet
      title={t('cash.correct')}
      subtitle={entry.reason ?? undefined}
      form={form}
      submitButton={{ variant: 'danger', label: t('cash.bookCounterEntry', { amount }) }}
      onClose={onClose}
    >
      <Text color="muted">{t('cash.correctHint')}</Text>
      <ReasonField
        control={form.control}
        name="reason"
        presets={t('cash.reasons.correction', { returnObjects: true })}
      />
    </FormSheet>
  );
}
