import type { Printer, PrinterRequest } from '@wimpel/domain/printing/printer';
import type {
  AttemptReport,
  ClaimResponse,
  PrintingOverview,
  PrintRequest,
  ReprintRequest,
} from '@wimpel/domain/printing/printProtocol';
import type { FestivalApi } from './FestivalApi';

/** Short, so that a job that arrives still has most of its lease. */
const RELAY_TIMEOUT_MS = 5000;

export function savePrinter(api: FestivalApi, id: string, body: PrinterRequest): Promise<Printer> {
  return api.request({ method: 'PUT', path: `/printers/${id}`, body });
}

export function archivePrinter(api: FestivalApi, id: string): Promise<Printer> {
  return api.request({ method: 'DELETE', path: `/printers/${id}` });
}

export function fetchPrintingOverview(api: FestivalApi): Promise<PrintingOverview> {
  return api.request({ method: 'GET', path: '/printing' });
}

export function printDocument(api: FestivalApi, body: PrintRequest): Promise<void> {
  return api.request({ method: 'POST', path: '/slips', body });
}

export function reprintSlip(api: FestivalApi, id: string, body: ReprintRequest): Promise<void> {
  return api.request({ method: 'POST', path: `/slips/${id}/reprint`, body });
}

export function resolveSlip(api: FestivalApi, id: string): Promise<void> {
  return api.request({ method: 'POST', path: `/slips/${id}/resolution` });
}

export function claimPrintJob(api: FestivalApi, leaseId: string): Promise<ClaimResponse> {
  return api.request({ method: 'POST', path: '/print-claims', body: { leaseId }, timeoutMs: RELAY_TIMEOUT_MS });
}

export function reportPrintAttempt(api: FestivalApi, body: AttemptReport): Promise<void> {
  return api.request({ method: 'POST', path: '/print-attempts', body, timeoutMs: RELAY_TIMEOUT_MS });
}
