import { accountKindSchema, chartSchema } from '@wimpel/domain/fiscal/datevSettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDatevForm } from '@/hooks/exports/useDatevForm';

export function DatevSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, applyChart } = useDatevForm(goBack);
  const { control } = form;
  const chartOptions = chartSchema.options.map((chart) => ({
    value: chart,
    label: t('taxExports.chartName', { chart }),
  }));
  const monthOptions = t('taxExports.months', { returnObjects: true }).map((label, index) => ({
    value: index + 1,
    label,
  }));

  return (
    <FestivalScreen title={t('taxExports.datevSettings')} subtitle={t('admin.clubScope')}>
      <FormBody form={form}>
        <Card>
          <TextField control={control} name="adviserNumber" label={t('taxExports.adviserNumber')} inputMode="numeric" />
          <TextField
            control={control}
            name="clientNumber"
            label={t('taxExports.clientNumber')}
            hint={t('taxExports.numbersHint')}
            inputMode="numeric"
          />
          <ChoiceField
            control={control}
            name="fiscalYearStartMonth"
            label={t('taxExports.fiscalYearStart')}
            options={monthOptions}
          />
        </Card>
        <Section title={t('taxExports.accounts')}>
          <Card>
            <ChoiceField
              control={control}
              name="chart"
              appearance="segments"
              label={t('taxExports.chart')}
              hint={t('taxExports.chartHint')}
              options={chartOptions}
              onSelect={applyChart}
            />
            <Notice tone="blue" message={t('taxExports.accountsHint')} />
            {accountKindSchema.options.map((kind) => (
              <TextField
                key={kind}
                control={control}
                name={`accounts.${kind}`}
                label={t(`taxExports.accountKinds.${kind}`)}
                placeholder={t('taxExports.accountPlaceholder')}
                inputMode="numeric"
              />
            ))}
            <SwitchField
              control={control}
              name="hasAutomaticAccounts"
              title={t('taxExports.automaticAccounts')}
              subtitle={t('taxExports.automaticAccountsHint')}
            />
          </Card>
        </Section>
      </FormBody>
    </FestivalScreen>
  );
}
