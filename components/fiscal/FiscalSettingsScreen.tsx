import { fiscalModeSchema, hasTaxDetails, type FiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/components/festivals/OptionRow';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { LinkRow } from '@/components/shell/LinkRow';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClub, useFestival } from '@/hooks/festival/useFestivalView';
import { useFiscalMode } from '@/hooks/fiscal/useFiscalSettings';
import { ModuleConnectionRow } from './ModuleConnectionRow';

const ICON_BY_MODE: Record<FiscalMode, IconName> = {
  off: 'shield-outline',
  on: 'shield-checkmark',
  mandatory: 'lock-closed',
};

function TaxDetailsRow(): ReactElement {
  const { t } = useTranslation();
  const club = useClub();
  const link = { title: t('fiscal.taxDetails'), href: '/admin/club' } as const;
  if (hasTaxDetails(club)) return <LinkRow {...link} summary={club.taxNumber ?? ''} icon="checkmark" tone="green" />;
  return <LinkRow {...link} summary={t('fiscal.taxDetailsMissing')} icon="home" tone="amber" />;
}

export function FiscalSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useFiscalMode();
  return (
    <FestivalScreen title={t('fiscal.title')} subtitle={useFestival().name}>
      <ScrollBody>
        <Notice tone={mode === 'off' ? 'amber' : 'blue'} message={t('fiscal.legalDuty')} />
        <ListCard>
          {fiscalModeSchema.options.map((option) => (
            <OptionRow
              key={option}
              title={t(`fiscal.modes.${option}`)}
              subtitle={t(`fiscal.modeHints.${option}`)}
              icon={ICON_BY_MODE[option]}
              isSelected={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </ListCard>
        {mode !== 'off' && (
          <Section title={t('fiscal.setup')}>
            <ListCard>
              <ModuleConnectionRow />
              <TaxDetailsRow />
            </ListCard>
          </Section>
        )}
        <Section title={t('fiscal.taxOffice')}>
          <ListCard>
            <LinkRow
              title={t('fiscal.registers')}
              summary={t('fiscal.registersHint')}
              icon="phone-portrait"
              tone="violet"
              href="/admin/fiscal-registers"
            />
            <LinkRow
              title={t('fiscal.signatures')}
              summary={t('fiscal.signaturesHint')}
              icon="time"
              tone="sky"
              href="/reports/signatures"
            />
            <LinkRow
              title={t('taxExports.title')}
              summary={t('taxExports.summary')}
              icon="download"
              tone="green"
              href="/reports/exports"
            />
          </ListCard>
        </Section>
        <Text variant="caption" color="muted">
          {t('fiscal.disclaimer')}
        </Text>
      </ScrollBody>
    </FestivalScreen>
  );
}
