import { getFiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/shell/LinkRow';
import { useFestival } from '@/hooks/festival/useFestivalView';

export function FiscalAdminRow(): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const mode = getFiscalMode(festival);
  const testResult = t(festival.signingNodeId ? 'fiscal.tested' : 'fiscal.notTested');
  const summary = `${t(`fiscal.modes.${mode}`)} · ${mode === 'off' ? t('fiscal.modeHints.off') : testResult}`;
  return (
    <LinkRow title={t('fiscal.title')} summary={summary} icon="shield-checkmark" tone="blue" href="/admin/fiscal" />
  );
}
