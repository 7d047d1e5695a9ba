import type { ConnectionReport, DeviceContact } from '@wimpel/domain/nodes/nodes';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { useFestivalView } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useConnectionReport } from '@/hooks/nodes/useConnectionReport';
import { useOnSiteNode } from '@/hooks/nodes/useNodes';
import { useSession } from '@/hooks/useSession';
import { ComputerSection } from './ComputerSection';
import { ConnectionOverview } from './ConnectionOverview';
import { DeviceRow } from './DeviceRow';
import { NetworkHelp } from './NetworkHelp';
import { PairButton } from './PairButton';

function ReportBody({ report }: { report: ConnectionReport }): ReactElement {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const isClubAdmin = useSession().account?.isClubAdmin ?? false;
  const { mode } = report;
  const devices = sortBy(report.devices, [(device) => getUserName(device.userId), 'deviceId']);

  return (
    <SectionListBody<DeviceContact>
      header={<ConnectionOverview report={report} />}
      sections={[{ key: 'devices', title: t('nodes.devices'), items: devices }]}
      getKey={(device) => device.deviceId}
      renderRow={(device) => <DeviceRow {...device} />}
      listEnd={
        <Column gap="md">
          {mode !== 'cloud' && <ComputerSection canUnpair={mode === 'hybrid' && isClubAdmin} />}
          {mode === 'hybrid' && report.answeredBy === 'cloud' && <NetworkHelp offersRescan />}
          {!isClubAdmin && <Notice tone="blue" message={t('nodes.clubAdminOnly')} />}
        </Column>
      }
      footer={mode !== 'hybrid' && isClubAdmin && <PairButton mode={mode} />}
    />
  );
}

export function ConnectionScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useConnectionReport();
  const onSiteNode = useOnSiteNode();
  const isOffline = useFestivalView((view) => view.connection === 'offline');

  // An earlier report would show nodes as connected that this phone no longer reaches.
  if (isOffline && query.error) {
    return (
      <FestivalScreen title={t('nodes.title')}>
        <ScrollBody footer={<Button icon="refresh" label={t('common.retry')} onPress={query.refetch} />}>
          <EmptyCard
            icon="cloud-offline"
            tone="amber"
            title={t('nodes.offlineTitle')}
            message={t('nodes.offlineHint')}
          />
          {onSiteNode && <NetworkHelp offersRescan />}
        </ScrollBody>
      </FestivalScreen>
    );
  }
  return (
    <FestivalScreen title={t('nodes.title')}>
      <QueryBody
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={120} />
            <SkeletonRows rowCount={4} />
          </>
        }
      >
        {(report) => <ReportBody report={report} />}
      </QueryBody>
    </FestivalScreen>
  );
}
