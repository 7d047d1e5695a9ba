import { languageSchema } from '@wimpel/domain/accounts/authSchemas';
import { codePageSchema, COLUMN_COUNTS } from '@wimpel/domain/printing/printer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { Section } from '@/components/ui/Section';
import type { PrinterForm } from '@/hooks/printing/usePrinterForm';

export function PaperFields({ control }: Pick<PrinterForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('printing.form.paper')}>
      <Card>
        <ChoiceField
          control={control}
          name="columnCount"
          label={t('printing.form.paperWidth')}
          options={COLUMN_COUNTS.map((value) => ({ value, label: t(`printing.form.paperWidths.columns${value}`) }))}
        />
        <ChoiceField
          control={control}
          name="codePage"
          label={t('printing.form.codePage')}
          hint={t('printing.form.codePageHint')}
          options={codePageSchema.options.map((value) => ({ value, label: t(`printing.form.codePages.${value}`) }))}
        />
        <ChoiceField
          control={control}
          name="language"
          appearance="segments"
          label={t('printing.form.language')}
          options={languageSchema.options.map((value) => ({ value, label: t(`printing.form.languages.${value}`) }))}
        />
        <SwitchField
          control={control}
          name="hasStatusReplies"
          title={t('printing.form.statusReplies')}
          subtitle={t('printing.form.statusRepliesHint')}
        />
      </Card>
    </Section>
  );
}
