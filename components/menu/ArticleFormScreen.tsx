import { vatClassSchema } from '@wimpel/domain/menu/menuSettings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { useFestival, useMenu } from '@/hooks/festival/useFestivalView';
import { useArticleForm } from '@/hooks/menu/useArticleForm';

export function ArticleFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const { modules } = useFestival();
  const menu = useMenu();
  const item = menu.itemsById[articleId];
  const form = useArticleForm(item?.article, goBack);
  const { control } = form;
  const categoryId = form.watch('categoryId');
  const clusters = menu.clusters.filter((cluster) => cluster.categoryId === categoryId);

  return (
    <FestivalScreen title={t(item ? 'menu.editArticle' : 'menu.newArticle')}>
      <FormBody form={form}>
        <Card>
          <TextField control={control} name="name" label={t('common.name')} placeholder={t('menu.namePlaceholder')} />
          <AmountField control={control} name="priceCents" label={t('menu.price')} />
          <ChoiceField
            control={control}
            name="vatClass"
            label={t('menu.vatClass')}
            hint={t('menu.vatClassHint')}
            options={vatClassSchema.options.map((value) => ({ value, label: t(`menu.vatClasses.${value}`) }))}
          />
        </Card>
        <Section title={t('common.optional')}>
          <Card>
            <TextField
              control={control}
              name="variant"
              label={t('menu.variant')}
              placeholder={t('menu.variantPlaceholder')}
            />
            {modules.deposit && (
              <AmountField
                control={control}
                name="depositCents"
                label={t('menu.deposit')}
                hint={t('menu.depositHint')}
              />
            )}
            {menu.categories.length > 0 && (
              <ChoiceField
                control={control}
                name="categoryId"
                label={t('menu.category')}
                options={menu.categories.map(({ id, name }) => ({ value: id, label: name }))}
                onSelect={() => form.setValue('clusterId', null)}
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
            <SwitchField control={control} name="active" title={t('menu.active')} subtitle={t('menu.activeHint')} />
          </Card>
        </Section>
      </FormBody>
    </FestivalScreen>
  );
}
