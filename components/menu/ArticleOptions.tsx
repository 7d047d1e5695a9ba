import { vatRateSchema } from '@wimpel/domain/common/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import type { ArticleForm } from '@/hooks/menu/useArticleForm';
import { IconField } from './IconField';

const VAT_FIELD_NAMES = ['vatRate', 'takeAwayVatRate'] as const;

/** The fields of the article form that all have a usable default. */
export function ArticleOptions({ form }: { form: ArticleForm }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { modules } = useFestival();
  const menu = useMenu();
  const [categoryId, vatClass] = useWatch({ control, name: ['categoryId', 'vatClass'] });
  const clusters = menu.clusters.filter((cluster) => cluster.categoryId === categoryId);
  const vatOptions = [...vatRateSchema.values].map((rate) => ({ value: rate, label: t('menu.percent', { rate }) }));

  return (
    <Section title={t('common.optional')}>
      <Card>
        {menu.categories.length > 0 && (
          <ChoiceField
            control={control}
            name="categoryId"
            label={t('menu.category')}
            options={menu.categories.map(({ id, name }) => ({ value: id, label: name }))}
            onSelect={(id) => id !== categoryId && form.setValue('clusterId', null)}
          />
        )}
        {clusters.length > 0 && (
          <ChoiceField
            control={control}
            name="clusterId"
            label={t('menu.cluster')}
            options={[
              { value: null, label: t('menu.noCluster') },
              ...clusters.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
        <TextField
          control={control}
          name="variant"
          label={t('menu.variant')}
          placeholder={t('menu.variantPlaceholder')}
        />
        {modules.deposit && (
          <AmountField control={control} name="depositCents" label={t('menu.deposit')} hint={t('menu.depositHint')} />
        )}
        <IconField form={form} />
        <SwitchField control={control} name="active" title={t('menu.active')} subtitle={t('menu.activeHint')} />
      </Card>
      {vatClass && (
        <Card>
          {VAT_FIELD_NAMES.map((name) => (
            <ChoiceField
              key={name}
              control={control}
              name={name}
              appearance="segments"
              label={t(`menu.${name}`)}
              options={vatOptions}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
