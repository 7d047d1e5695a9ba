import type { Slip } from '@wimpel/domain/printing/deriveSlip';
import { isKitchenContent } from '@wimpel/domain/printing/slipRecords';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDescribeSlip } from '@/hooks/printing/useDescribeSlip';
import { usePrinters } from '@/hooks/printing/usePrinters';
import { useSlipActions } from '@/hooks/printing/useSlipActions';
import { PrinterPicker } from './PrinterPicker';
import { SlipLines } from './SlipLines';

export function FailedSlipCard({ slip }: { slip: Slip }): ReactElement {
  const { t } = useTranslation();
  const { subject, details, failure } = useDescribeSlip()(slip);
  const { reprintSlip, resolveSlip } = useSlipActions();
  const [[ownPrinter], otherPrinters] = partition(usePrinters(), (printer) => printer.id === slip.printerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card role="group" aria-label={subject}>
      <Row gap="md">
        <IconCircle icon="print" tone="red" />
        <Column fills gap="none">
          <Text variant="title" maxScale={1.4}>
            {subject}
          </Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </Column>
      </Row>
      <SlipLines content={slip.content} />
      {slip.cause && <Notice tone="red" message={`${failure}. ${t(`printing.remedies.${slip.cause}`)}`} />}
      <Column>
        <Row wraps align="stretch">
          {ownPrinter && (
            <Button label={t('common.retry')} style={styles.action} onPress={() => reprintSlip(slip, ownPrinter)} />
          )}
          {otherPrinters.length > 0 && (
            <Button
              variant="secondary"
              label={t('printing.otherPrinter')}
              style={styles.action}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </Row>
        <Button
          variant="secondary"
          icon="checkmark"
          label={t(isKitchenContent(slip.content) ? 'printing.toldKitchen' : 'printing.notNeeded')}
          onPress={() => resolveSlip(slip)}
        />
      </Column>
      {isPickerOpen && (
        <PrinterPicker
          printers={otherPrinters}
          onSelect={(printer) => reprintSlip(slip, printer)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
