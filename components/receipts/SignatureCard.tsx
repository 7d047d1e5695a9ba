import type { SignatureState } from '@wimpel/domain/fiscal/signatureStatus';
import { buildSignatureLayout } from '@wimpel/domain/receipts/buildSignatureLayout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FiscalValues } from '@/components/fiscal/FiscalValues';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QrCode } from '@/components/ui/QrCode';
import { useLanguage } from '@/hooks/useLanguage';

interface SignatureCardProps {
  state: SignatureState;
  timeZone: string;
}

/** A receipt's outage mark, QR code and signature fields, as far as it has them. */
export function SignatureCard({ state, timeZone }: SignatureCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { notes, fiscalRows, qrCode } = buildSignatureLayout(state, timeZone, useLanguage());
  // The badge says enough for the moment that signing takes.
  if (state.status === 'signing') return null;

  const sentences = state.status === 'unsigned' ? [...notes, t('fiscal.keepSelling')] : notes;
  return (
    <>
      {sentences.length > 0 && (
        <Notice tone={state.status === 'unsigned' ? 'amber' : 'blue'} message={sentences.join(' ')} />
      )}
      {qrCode !== null && (
        <Card>
          <QrCode value={qrCode} label={t('fiscal.qrCode')} />
          <FiscalValues rows={fiscalRows} />
        </Card>
      )}
    </>
  );
}
