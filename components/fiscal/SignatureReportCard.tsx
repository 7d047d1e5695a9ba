import type { SignatureSummary } from '@wimpel/domain/fiscal/signatureReport';
import { hasSigningPeriods } from '@wimpel/domain/fiscal/signingPeriods';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { ListCard } from '@/components/ui/Card';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useSignatureSummary } from '@/hooks/fiscal/useSignatureReport';
import { APPEARANCE_BY_STATUS } from './SignatureBadge';

function describeSummary({ isModuleDown, unsignedCount, signedLateCount }: SignatureSummary, t: TFunction): string {
  const findings = compact([
    isModuleDown && t('fiscal.moduleDown'),
    unsignedCount > 0 && t('fiscal.unsignedCount', { count: unsignedCount }),
    signedLateCount > 0 && t('fiscal.signedLateCount', { count: signedLateCount }),
  ]);
  return findings.length > 0 ? findings.join(' · ') : t('fiscal.empty.unsigned');
}

function SummaryRow(): ReactElement {
  const { t } = useTranslation();
  const { data } = useSignatureSummary();
  const link = { title: t('fiscal.signatures'), href: '/reports/signatures' } as const;
  if (!data) return <LinkRow {...link} summary={t('fiscal.signaturesHint')} icon="shield" tone="gray" />;
  const status = data.isModuleDown || data.unsignedCount > 0 ? 'unsigned' : 'signed';
  return <LinkRow {...link} {...APPEARANCE_BY_STATUS[status]} summary={describeSummary(data, t)} />;
}

/** Sums up the open festival's signatures. It shows nothing if the fiscal module was never on. */
export function SignatureReportCard(): ReactElement | null {
  if (!hasSigningPeriods(useFestival())) return null;
  return (
    <ListCard>
      <SummaryRow />
    </ListCard>
  );
}
