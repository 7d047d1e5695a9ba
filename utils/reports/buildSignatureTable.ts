import type { SignatureSummary } from '@wimpel/domain/fiscal/signatureReport';
import { toCountCell, type ReportTable } from '@wimpel/domain/reports/reportTable';
import type { ReportWording } from '@/types/reportWording';

export interface NamedSignatureSummary extends SignatureSummary {
  festivalName: string;
}

/** Has no row for a festival whose receipts never required a signature. */
export function buildSignatureTable(summaries: NamedSignatureSummary[], { t }: ReportWording): ReportTable {
  return {
    title: t('reports.tables.signatures'),
    columns: [
      t('reports.labels.festival'),
      t('fiscal.statuses.signed'),
      t('fiscal.statuses.signedLate'),
      t('fiscal.statuses.unsigned'),
    ],
    rows: summaries
      .filter(({ signedCount, signedLateCount, unsignedCount }) => signedCount + signedLateCount + unsignedCount > 0)
      .map(({ festivalName, signedCount, signedLateCount, unsignedCount }) => [
        festivalName,
        ...[signedCount, signedLateCount, unsignedCount].map(toCountCell),
      ]),
    note: t('reports.notes.signatures'),
  };
}
