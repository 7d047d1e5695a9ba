import { getFiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import type { ClosingChecklist } from '@wimpel/domain/shifts/closingChecklist';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OutageCauseSheet } from '@/components/fiscal/OutageCauseSheet';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useChangeFestivalStatus, useClosingChecklist } from '@/hooks/cash/useFestivalClosing';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { UnpaidTableSheet } from './UnpaidTableSheet';
import { useChecklistSections } from './useChecklistSections';

function Checklist({ checklist }: { checklist: ClosingChecklist }): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const isClosed = festival.status === 'closed';
  const needsCause = getFiscalMode(festival) === 'mandatory' && checklist.unexplainedCount > 0;
  const [isRecordingCause, setIsRecordingCause] = useState(false);
  const { mutate: changeStatus, isPending, error } = useChangeFestivalStatus();
  const [tableNo, setTableNo] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { sections, openPointCount } = useChecklistSections(checklist, setTableNo);
  const isReady = openPointCount === 0;

  function closeFestival(): void {
    setIsConfirming(false);
    changeStatus('closed');
  }

  const readiness = isReady ? (
    <Notice tone="green" message={t('closing.ready')} />
  ) : (
    <Notice tone="amber" message={t('closing.openPoints', { count: openPointCount })} />
  );
  const nextStep: ButtonProps = needsCause
    ? { icon: 'create', label: t('fiscal.recordCause'), onPress: () => setIsRecordingCause(true) }
    : { icon: 'flag', label: t('closing.title'), onPress: isReady ? closeFestival : () => setIsConfirming(true) };
  const button: ButtonProps = isClosed
    ? { variant: 'secondary', label: t('closing.reopen'), onPress: () => changeStatus('active') }
    : nextStep;

  return (
    <>
      <SectionListBody
        sections={sections}
        getKey={(row) => String(row.key)}
        renderRow={(row) => row}
        header={isClosed ? <Notice tone="blue" message={t('closing.closed')} /> : readiness}
        footer={
          <>
            <ErrorNotice error={error} />
            {isClosed && (
              <Button
                label={t('closing.openReports')}
                trailingIcon="arrow-forward"
                onPress={() => router.dismissTo('/reports')}
              />
            )}
            <DoubleTapGuard resetKey={button.label}>
              <Button isLoading={isPending} {...button} />
            </DoubleTapGuard>
          </>
        }
      />
      {tableNo !== null && <UnpaidTableSheet tableNo={tableNo} onClose={() => setTableNo(null)} />}
      {isRecordingCause && <OutageCauseSheet onClose={() => setIsRecordingCause(false)} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('closing.openPoints', { count: openPointCount })}
          message={t('closing.confirmMessage')}
          confirm={{ label: t('closing.closeAnyway'), onPress: closeFestival }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CloseFestivalScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClosingChecklist();
  return (
    <FestivalScreen title={t('closing.title')} subtitle={useFestival().name}>
      <QueryBody query={query}>{(checklist) => <Checklist checklist={checklist} />}</QueryBody>
    </FestivalScreen>
  );
}
