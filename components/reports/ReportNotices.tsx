import type { UseQueryResult } from '@tanstack/react-query';
import { toTimestamp } from '@wimpel/domain/common/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { getErrorCode } from '@/utils/getErrorMessage';

interface ReportNoticesProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'>;
  unreachableDeviceCount?: number;
}

/** Says why the figures may be out of date or incomplete. */
export function ReportNotices({
  query: { data, error, dataUpdatedAt },
  unreachableDeviceCount = 0,
}: ReportNoticesProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatMoment()(toTimestamp(dataUpdatedAt));
  return (
    <>
      {error && data !== undefined && (
        <Notice
          tone="amber"
          message={t(getErrorCode(error) === 'noConnection' ? 'reports.offline' : 'reports.stale', { time })}
        />
      )}
      {unreachableDeviceCount > 0 && (
        <Notice tone="amber" message={t('reports.unsent', { count: unreachableDeviceCount })} />
      )}
    </>
  );
}
