import { formatTime } from '@wimpel/domain/formatting/formatDates';
import type { Operation, Refusal } from '@wimpel/domain/sync/operation';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkHelp } from '@/components/nodes/NetworkHelp';
import { goBack } from '@/components/shell/goBack';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyCard } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useFestivalContext } from '@/contexts/FestivalContext';
import { useClub, useFestivalView } from '@/hooks/festival/useFestivalView';
import { useOnSiteNode } from '@/hooks/nodes/useNodes';
import { useAction } from '@/hooks/useAction';
import { useFormatMoney } from '@/hooks/useLanguage';
import { describeOperation } from './describeOperation';

interface QueueEntry {
  operation: Operation;
  refusal?: Refusal;
}

function QueueRow({ operation, refusal }: QueueEntry): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useClub();
  const { replica } = useFestivalContext();
  const dismissRefusal = useAction(() => replica.dismissRefusal(operation.id));
  const { icon, title, details } = describeOperation(operation, t, useFormatMoney());
  const isOrder = operation.records.some((record) => record.type === 'order');

  return (
    <ListRow
      title={title}
      subtitle={compact([
        formatTime(operation.createdAt, timeZone),
        details,
        refusal && t(`errors.${refusal.code}`),
      ]).join(' · ')}
      leading={<IconCircle icon={icon} tone={refusal ? 'red' : 'amber'} />}
      footnote={
        refusal ? (
          <Chip label={t('sync.dismiss')} onPress={dismissRefusal} />
        ) : (
          isOrder && <Badge tone="amber" label={t('sync.notInKitchen')} />
        )
      }
    />
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useFestivalContext();
  const { queue, refusals, connection } = useFestivalView((view) => view);
  const onSiteNode = useOnSiteNode();
  const isEmpty = queue.length === 0 && refusals.length === 0;

  return (
    <Screen title={t('sync.queueTitle')} subtitle={t(`sync.statuses.${connection}`)} onBack={goBack}>
      <SectionListBody<QueueEntry>
        sections={[
          { key: 'refused', title: t('sync.refused'), items: refusals },
          {
            key: 'queued',
            title: t('sync.entriesQueued', { count: queue.length }),
            items: queue.map((operation) => ({ operation })),
          },
        ]}
        getKey={(entry) => entry.operation.id}
        renderRow={(entry) => <QueueRow {...entry} />}
        header={
          connection !== 'online' && (
            <Notice tone="amber" message={t(connection === 'storageFull' ? 'errors.storageFull' : 'sync.queueHint')} />
          )
        }
        listEnd={
          <Column gap="md">
            {isEmpty && (
              <EmptyCard icon="checkmark-done" tone="green" title={t('sync.allSent')} message={t('sync.allSentHint')} />
            )}
            {connection === 'offline' && onSiteNode && <NetworkHelp offersRescan />}
          </Column>
        }
        footer={
          connection !== 'online' && (
            <Button icon="refresh" label={t('sync.tryNow')} onPress={() => scheduler.requestSync()} />
          )
        }
      />
    </Screen>
  );
}
