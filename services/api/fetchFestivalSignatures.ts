import type { SignatureSummary } from '@wimpel/domain/fiscal/signatureReport';
import type { ApiClient } from './ApiClient';

export interface FestivalSignatures extends SignatureSummary {
  festivalId: string;
}

/** `festivalId` need not be the open festival. */
export async function fetchFestivalSignatures(api: ApiClient, festivalId: string): Promise<FestivalSignatures> {
  const summary = await api.request<SignatureSummary>({
    method: 'GET',
    path: `/festivals/${festivalId}/fiscal/summary`,
  });
  return { ...summary, festivalId };
}
