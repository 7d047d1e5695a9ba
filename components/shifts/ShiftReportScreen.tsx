import type { ShiftReportSection } from '@wimpel/domain/shifts/buildShiftReportLayout';
import { countLateMovements } from '@wimpel/domain/shifts/shiftSummary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrintShiftReportButton } from '@/components/printing/PrintButtons';
import { Captions, TotalRow } from '@/components/receipts/ReceiptRows';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, Divider } from '@/components/ui/Card';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Column } from '@/components/ui/Layout';
import { LeaderRow } from '@/components/ui/LeaderRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShiftReport } from '@/hooks/cash/useShift';
import { DifferenceNotice } from './DifferenceNotice';
import type { ShiftProps } from './ShiftRoute';

function ReportSection({ title, rows, totalRow }: ShiftReportSection): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <Column>
          {rows.map((row) => (
            <LeaderRow key={row.label} {...row} />
          ))}
        </Column>
        {totalRow && <Divider />}
        {totalRow && <TotalRow {...totalRow} />}
      </Card>
    </Section>
  );
}

export function ShiftReportScreen({ summary }: ShiftProps): ReactElement {
  const { t } = useTranslation();
  const { layout, share } = useShiftReport(summary);
  const { shift, totals, closing } = summary;
  const lateCount = closing ? countLateMovements(totals, closing.totals) : 0;
  const shareButton: ButtonProps = { label: t('cash.sharePdf'), onPress: share };
  const closeButton: ButtonProps = {
    label: t('cash.closeShift'),
    onPress: () => router.navigate(`/shifts/${shift.id}/close`),
  };

  return (
    <FestivalScreen
      title={layout.title}
      subtitle={layout.subtitle}
      actions={<PrintShiftReportButton shiftId={shift.id} />}
    >
      <ScrollBody
        footer={
          <DoubleTapGuard>
            {closing ? (
              <Button icon="share-outline" {...shareButton} />
            ) : (
              <ButtonRow secondary={shareButton} primary={closeButton} />
            )}
          </DoubleTapGuard>
        }
      >
        {closing && <DifferenceNotice summary={summary} countedCents={closing.countedCents} />}
        {lateCount > 0 && <Notice tone="blue" message={t('cash.lateMovements', { count: lateCount })} />}
        {layout.sections.map((section) => (
          <ReportSection key={section.title} {...section} />
        ))}
        <Card>
          <Column gap="none">
            <Text variant="strong">{layout.sellerName}</Text>
            <Captions lines={[...layout.details, ...layout.notes]} />
          </Column>
        </Card>
      </ScrollBody>
    </FestivalScreen>
  );
}
