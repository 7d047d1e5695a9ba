import type { ConnectionReport } from '@wimpel/domain/nodes/nodes';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useConnectionReport } from '@/hooks/nodes/useConnectionReport';

function summarizeReport({ mode, nodes }: ConnectionReport, t: TFunction): string {
  const unreachable = nodes.find((node) => !node.isReachable);
  const state = unreachable ? t(`nodes.unreachableKinds.${unreachable.kind}`) : t('nodes.connected');
  return `${t(`festivals.modes.${mode}`)} · ${state}`;
}

export function ConnectionAdminRow(): ReactElement {
  const { t } = useTranslation();
  const { data: report, isSuccess, isError } = useConnectionReport();
  const summary = isSuccess ? summarizeReport(report, t) : t(`sync.statuses.${isError ? 'offline' : 'connecting'}`);
  return <LinkRow title={t('nodes.title')} summary={summary} icon="wifi" tone="sky" href="/admin/connection" />;
}
