import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import {
  getArticleLabel,
  VAT_RATE_BY_CLASS,
  vatClassSchema,
  type Article,
  type VatClass,
} from '@wimpel/domain/menu/menuSettings';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card, ListCard } from '@/components/ui/Card';
import { AmountField } from '@/components/ui/form/AmountField';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { TextField } from '@/components/ui/form/TextField';
import { useShowToast } from '@/contexts/ToastContext';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useArticleForm, type ArticlePreset } from '@/hooks/menu/useArticleForm';
import { ArchiveButton } from './ArchiveButton';
import { ArticleOptions } from './ArticleOptions';
import { MenuEntryGate } from './MenuEntryGate';
import { SoldOutRow } from './SoldOutRow';

interface ArticleEditorProps {
  item: MenuItem | undefined;
  preset: ArticlePreset | undefined;
  onAddAnother: (savedArticle: Article, preset: ArticlePreset) => void;
}

function ArticleEditor({ item, preset, onAddAnother }: ArticleEditorProps): ReactElement {
  const { t } = useTranslation();
  const addsAnother = useRef(false);
  const form = useArticleForm(item, preset, (article, nextPreset) =>
    addsAnother.current ? onAddAnother(article, nextPreset) : goBack(),
  );
  const { control } = form;

  function submitForm(options: { addsAnother: boolean }): void {
    addsAnother.current = options.addsAnother;
    form.submit();
  }

  function applyVatClass(vatClass: VatClass): void {
    form.setValue('vatRate', VAT_RATE_BY_CLASS[vatClass]);
    form.setValue('takeAwayVatRate', VAT_RATE_BY_CLASS[vatClass]);
  }

  const addAnotherButton = {
    label: t('menu.saveAndAddAnother'),
    isDisabled: form.isSubmitting,
    onPress: (): void => submitForm({ addsAnother: true }),
  };
  return (
    <FormBody
      form={form}
      submitButton={{ onPress: () => submitForm({ addsAnother: false }) }}
      secondaryButton={item ? undefined : addAnotherButton}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('menu.namePlaceholder')}
          autoFocus={preset !== undefined}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('priceCents')}
        />
        <AmountField control={control} name="priceCents" label={t('menu.price')} hint={item && t('menu.priceHint')} />
        {!item && (
          <ChoiceField
            control={control}
            name="vatClass"
            label={t('menu.vatClass')}
            hint={t('menu.vatClassHint')}
            options={vatClassSchema.options.map((value) => ({ value, label: t(`menu.vatClasses.${value}`) }))}
            onSelect={applyVatClass}
          />
        )}
      </Card>
      {item && (
        <ListCard>
          <SoldOutRow item={item} title={t('ordering.soldOut')} subtitle={t('menu.soldOutHint')} />
        </ListCard>
      )}
      <ArticleOptions form={form} />
      {item && <ArchiveButton entry={item.article} />}
    </FormBody>
  );
}

export function ArticleFormScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const item = useMenu().itemsById[articleId];
  const [lastSaved, setLastSaved] = useState<{ id: string; preset: ArticlePreset }>();

  function startNextArticle(savedArticle: Article, preset: ArticlePreset): void {
    showToast({ tone: 'green', message: t('menu.articleSaved', { name: getArticleLabel(savedArticle) }) });
    setLastSaved({ id: savedArticle.id, preset });
  }

  return (
    <MenuEntryGate type="article" id={articleId}>
      <FestivalScreen title={t(item ? 'menu.editArticle' : 'menu.newArticle')}>
        <ArticleEditor key={lastSaved?.id} item={item} preset={lastSaved?.preset} onAddAnother={startNextArticle} />
      </FestivalScreen>
    </MenuEntryGate>
  );
}
