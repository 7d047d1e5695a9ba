import { DENOMINATIONS_CENTS } from '@wimpel/domain/money/denominations';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TotalRow } from '@/components/receipts/ReceiptRows';
import { DiscardGuard } from '@/components/shell/DiscardGuard';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { AmountField } from '@/components/ui/form/AmountField';
import { TextField } from '@/components/ui/form/TextField';
import { BAR_MAX_SCALE } from '@/constants/theme';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useClosingForm, type ClosingForm } from '@/hooks/cash/useClosingForm';
import { useShiftReport } from '@/hooks/cash/useShift';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useFormatMoney } from '@/hooks/useLanguage';
import { DifferenceNotice } from './DifferenceNotice';
import { OpenTablesNotice } from './OpenTablesNotice';
import type { ShiftProps } from './ShiftRoute';

const COUNT_MODES = ['sum', 'denominations'] as const;
const MIN_COUNT_FIELD_WIDTH = 76;

function DenominationFields({ form }: { form: ClosingForm }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const minWidth = MIN_COUNT_FIELD_WIDTH * Math.min(useTheme().fontScale, 1.5);
  return (
    <>
      <Text color="muted">{t('cash.denominationsHint')}</Text>
      <Row wraps gap="md" align="flex-start">
        {DENOMINATIONS_CENTS.map((valueCents, index) => (
          <View key={valueCents} style={[styles.countField, { minWidth }]}>
            <TextField
              control={form.control}
              name={`counts.${index}.count`}
              label={formatMoney(valueCents, { isCompact: true })}
              inputMode="numeric"
              placeholder="0"
            />
          </View>
        ))}
      </Row>
    </>
  );
}

function CountForm({ summary, onClosed }: ShiftProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { userId } = useFestivalContext();
  const { shift, totals } = summary;
  const isOwn = useFestivalView((view) => view.registerId === shift.registerId);
  const { form, countedCents } = useClosingForm(summary, onClosed);
  const mode = form.watch('mode');

  const submitLabel =
    countedCents === null ? t('cash.closeShift') : t('cash.closeWith', { amount: formatMoney(countedCents) });
  const footer = (
    <>
      {countedCents !== null && <DifferenceNotice summary={summary} countedCents={countedCents} />}
      <ErrorNotice error={form.submitError} />
      <Button label={submitLabel} maxScale={BAR_MAX_SCALE} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      {!isOwn && <Notice tone="blue" message={t('cash.remoteClosingHint')} />}
      <OpenTablesNotice userId={isOwn ? userId : shift.userId} />
      <Card>
        <TotalRow label={t('cash.expected')} amount={formatMoney(calculateExpectedCash(shift.floatCents, totals))} />
        <LeaderRow label={t('cash.ofWhichTips')} amount={formatMoney(totals.tipCents)} />
      </Card>
      <Card>
        <SegmentedControl
          options={COUNT_MODES.map((value) => ({ value, label: t(`cash.countModes.${value}`) }))}
          value={mode}
          onChange={(value) => form.setValue('mode', value)}
        />
        {mode === 'sum' ? (
          <AmountField
            control={form.control}
            name="countedCents"
            label={t('cash.counted')}
            hint={t('cash.countedHint')}
          />
        ) : (
          <DenominationFields form={form} />
        )}
      </Card>
      <DiscardGuard control={form.control} />
    </ScrollBody>
  );
}

export function CloseShiftScreen({ summary }: ShiftProps): ReactElement {
  const { t } = useTranslation();
  const { layout } = useShiftReport(summary);
  const openReport = (): void => router.dismissTo(`/shifts/${summary.shift.id}`);

  return (
    <FestivalScreen title={t('cash.closeShift')} subtitle={layout.subtitle}>
      {summary.closing ? (
        <EmptyState
          icon="lock-closed"
          tone="gray"
          title={t('errors.shiftNotOpen')}
          action={{ label: t('cash.showReport'), onPress: openReport }}
        />
      ) : (
        <CountForm summary={summary} onClosed={openReport} />
      )}
    </FestivalScreen>
  );
}

const styles = StyleSheet.create({
  countField: { flexGrow: 1, flexBasis: '28%' },
});
