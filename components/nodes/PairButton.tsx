import type { PairingCode } from '@wimpel/domain/nodes/pairing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { usePairingActions } from '@/hooks/nodes/useConnectionReport';
import { PairingCodeSheet } from './PairingCodeSheet';
import { PairingPasswordSheet } from './PairingPasswordSheet';

/** Shown until the club is paired, so its code sheet closes by itself when pairing succeeds. */
export function PairButton({ mode }: { mode: 'cloud' | 'local' }): ReactElement {
  const { t } = useTranslation();
  const { createCode } = usePairingActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const [pairingCode, setPairingCode] = useState<PairingCode | null>(null);

  return (
    <>
      <Button icon="link" label={t(`nodes.pair.${mode}`)} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <PairingPasswordSheet
          title={t(`nodes.pair.${mode}`)}
          message={t(`nodes.pairHints.${mode}`)}
          submitButton={{ label: t('nodes.createCode') }}
          onSubmit={async (request) => setPairingCode(await createCode(request))}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {pairingCode && <PairingCodeSheet {...pairingCode} onClose={() => setPairingCode(null)} />}
    </>
  );
}
