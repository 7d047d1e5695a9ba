import type { Festival } from '@wimpel/domain/festivals/festival';
import type { FiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import type { ConnectionRequest, OutageCause, OutageCauseRequest } from '@wimpel/domain/fiscal/fiscalSettings';
import type {
  AffectedReceiptsPage,
  AffectedReceiptsQuery,
  OutageLog,
  RegisterList,
  SignatureSummary,
} from '@wimpel/domain/fiscal/signatureReport';
import type { SignatureLookup } from '@wimpel/domain/fiscal/signatureStatus';
import type { Setting } from '@wimpel/domain/settings/setting';
import type { FestivalApi } from './FestivalApi';

export function fetchSignature(api: FestivalApi, receiptId: string): Promise<SignatureLookup> {
  return api.request({ method: 'GET', path: `/receipts/${receiptId}/signature` });
}

export function setFiscalMode(api: FestivalApi, mode: FiscalMode): Promise<Festival> {
  return api.request({ method: 'PUT', path: '/fiscal/mode', body: { mode } });
}

export function connectModule(api: FestivalApi, body: ConnectionRequest): Promise<Setting[]> {
  return api.request({ method: 'PUT', path: '/fiscal/connection', body });
}

export function fetchRegisterList(api: FestivalApi): Promise<RegisterList> {
  return api.request({ method: 'GET', path: '/fiscal/registers' });
}

export function fetchSignatureSummary(api: FestivalApi): Promise<SignatureSummary> {
  return api.request({ method: 'GET', path: '/fiscal/summary' });
}

export function fetchAffectedReceipts(api: FestivalApi, query: AffectedReceiptsQuery): Promise<AffectedReceiptsPage> {
  return api.request({ method: 'GET', path: '/fiscal/receipts', query });
}

export function fetchOutageLog(api: FestivalApi): Promise<OutageLog> {
  return api.request({ method: 'GET', path: '/fiscal/outages' });
}

export function recordOutageCause(api: FestivalApi, id: string, body: OutageCauseRequest): Promise<OutageCause> {
  return api.request({ method: 'PUT', path: `/fiscal/outage-causes/${id}`, body });
}
