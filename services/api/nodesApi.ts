import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { ConnectionReport } from '@wimpel/domain/nodes/nodes';
import type { PairingCode, PairingPassword } from '@wimpel/domain/nodes/pairing';
import type { ApiClient } from './ApiClient';
import type { FestivalApi } from './FestivalApi';

export function fetchConnectionReport(api: FestivalApi): Promise<ConnectionReport> {
  return api.request({ method: 'GET', path: '/connection' });
}

export function createPairingCode(api: ApiClient, body: PairingPassword): Promise<PairingCode> {
  return api.request({ method: 'POST', path: '/nodes/pairing-code', body });
}

export function unpairNode(api: ApiClient, body: PairingPassword): Promise<TokenPair> {
  return api.requestCloud({ method: 'POST', path: '/nodes/unpair', body });
}
