import type { ExportFormat } from '@wimpel/domain/fiscal/exportOverview';
import { router, type Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, type Tone } from '@/constants/theme';
import { useExport } from '@/hooks/exports/useExports';
import { DownloadProgress } from './DownloadProgress';

const APPEARANCE_BY_FORMAT: Record<ExportFormat, { icon: IconName; tone: Tone }> = {
  datev: { icon: 'calculator', tone: 'green' },
  dsfinvk: { icon: 'shield-checkmark', tone: 'blue' },
};

/** A missing setting, with the screen on which it is entered. */
export interface ExportProblem {
  message: string;
  actionLabel: string;
  href: Href;
}

interface ExportActionProps {
  format: ExportFormat;
  hasOpenShifts: boolean;
}

interface ExportCardProps extends ExportActionProps {
  problem: ExportProblem | null;
  children: ReactNode;
}

function ExportAction({ format, hasOpenShifts }: ExportActionProps): ReactElement {
  const { t } = useTranslation();
  const { start, isRunning, receivedBytes, fileName, error } = useExport(format);
  const [isConfirming, setIsConfirming] = useState(false);

  function startPartialExport(): void {
    setIsConfirming(false);
    start({ openShifts: 'omit' });
  }

  if (isRunning) return <DownloadProgress receivedBytes={receivedBytes} />;
  return (
    <>
      <Button
        icon="share-outline"
        variant={hasOpenShifts ? 'secondary' : 'primary'}
        label={t(`taxExports.${format}.action`)}
        onPress={() => (hasOpenShifts ? setIsConfirming(true) : start({ openShifts: 'refuse' }))}
      />
      <ErrorNotice error={error} />
      {fileName !== undefined && <Notice tone="green" message={t('taxExports.created', { fileName })} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('taxExports.partialTitle')}
          message={t('taxExports.partialMessage')}
          confirm={{ variant: 'primary', label: t('taxExports.partialAction'), onPress: startPartialExport }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ExportCard({ format, hasOpenShifts, problem, children }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconCircle {...APPEARANCE_BY_FORMAT[format]} />
        <Column fills gap="none">
          <Text role="heading" variant="heading" maxScale={BAR_MAX_SCALE}>
            {t(`taxExports.${format}.title`)}
          </Text>
          <Text variant="caption" color="muted" maxScale={1.6}>
            {t(`taxExports.${format}.hint`)}
          </Text>
        </Column>
      </Row>
      <Column>{children}</Column>
      {problem ? (
        <>
          <Notice tone="amber" message={problem.message} />
          <Button variant="secondary" label={problem.actionLabel} onPress={() => router.navigate(problem.href)} />
        </>
      ) : (
        <ExportAction format={format} hasOpenShifts={hasOpenShifts} />
      )}
    </Card>
  );
}
