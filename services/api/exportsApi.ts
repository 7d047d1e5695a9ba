import { MINUTE_MS } from '@wimpel/domain/common/time';
import type { DatevRequest, DatevSettings } from '@wimpel/domain/fiscal/datevSettings';
import type { ExportFormat, ExportOverview, ExportQuery } from '@wimpel/domain/fiscal/exportOverview';
import type { SharedFile } from '@/types/adapters';
import type { FestivalApi } from './FestivalApi';
import type { DownloadOptions } from './readDownload';

/** These requests read the whole festival. */
const TIMEOUT_MS = MINUTE_MS;

export function fetchExportOverview(api: FestivalApi): Promise<ExportOverview> {
  return api.request({ method: 'GET', path: '/exports', timeoutMs: TIMEOUT_MS });
}

export function downloadExport(
  api: FestivalApi,
  format: ExportFormat,
  query: ExportQuery,
  download: DownloadOptions,
): Promise<SharedFile> {
  return api.request({ method: 'GET', path: `/exports/${format}`, query, download, timeoutMs: TIMEOUT_MS });
}

export function saveDatevSettings(api: FestivalApi, body: DatevRequest): Promise<DatevSettings> {
  return api.request({ method: 'PUT', path: '/datev-settings', body });
}
