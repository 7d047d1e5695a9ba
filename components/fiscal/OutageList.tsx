import type { OutageLog } from '@wimpel/domain/fiscal/signatureReport';
import { getRegisterCode } from '@wimpel/domain/registers/registerState';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBody } from '@/components/shell/QueryBody';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useOutageLog } from '@/hooks/fiscal/useSignatureReport';

function LogEntries({ outages, causes, hasMore }: OutageLog): ReactElement {
  const { t } = useTranslation();
  const formatMoment = useFormatMoment();
  const getUserName = useGetUserName();
  const formatPeriod = (startedAt: string, endedAt: string | null): string =>
    endedAt
      ? uniq([formatMoment(startedAt), formatMoment(endedAt)]).join(' – ')
      : t('cash.since', { time: formatMoment(startedAt) });

  if (outages.length === 0 && causes.length === 0) {
    return <EmptyState icon="shield-checkmark" tone="green" title={t('fiscal.empty.outages')} />;
  }

  const causeRows = causes.map(({ id, text, authorId, startedAt, endedAt }) => (
    <ListRow
      key={id}
      title={text}
      subtitle={`${formatPeriod(startedAt, endedAt)} · ${getUserName(authorId)}`}
      leading={<IconCircle icon="create" tone="blue" />}
    />
  ));
  const outageRows = outages.map(({ reason, registerId, startedAt, endedAt }) => (
    <ListRow
      key={`${reason}/${registerId}/${startedAt}`}
      title={t(`fiscal.outageReasons.${reason}`, { code: getRegisterCode(registerId ?? '') })}
      subtitle={formatPeriod(startedAt, endedAt)}
      leading={<IconCircle icon={registerId ? 'cloud-offline' : 'flash-off'} tone={endedAt ? 'amber' : 'red'} />}
    />
  ));
  return (
    <SectionListBody
      sections={[
        { key: 'causes', title: t('fiscal.causes'), items: causeRows },
        { key: 'outages', title: t('fiscal.outageLog'), items: outageRows },
      ]}
      getKey={(row) => String(row.key)}
      renderRow={(row) => row}
      listEnd={hasMore && <Notice tone="blue" message={t('fiscal.olderOutages')} />}
    />
  );
}

export function OutageList(): ReactElement {
  return <QueryBody query={useOutageLog()}>{(log) => <LogEntries {...log} />}</QueryBody>;
}
