import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreferences } from '@/hooks/usePreferences';

const LANGUAGES = ['system', 'de', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SCALES = [1, 1.25, 1.5, 2];

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const [preferences, setPreferences] = usePreferences();
  return (
    <Section title={t('account.appearance')}>
      <Card>
        <Field label={t('account.language')}>
          <SegmentedControl
            options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
            value={preferences.language}
            onChange={(language) => setPreferences({ language })}
          />
        </Field>
        <Field label={t('account.theme')}>
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => setPreferences({ theme })}
          />
        </Field>
        <Field label={t('account.textSize')}>
          <SegmentedControl
            options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
            value={preferences.textScale}
            onChange={(textScale) => setPreferences({ textScale })}
          />
        </Field>
      </Card>
    </Section>
  );
}
