import type { FestivalTemplate } from '@wimpel/domain/festivals/festival';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplatePicker } from '@/components/festivals/TemplatePicker';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useApplyTemplate } from '@/hooks/admin/useFestivalActions';
import { useMenu } from '@/hooks/festival/useFestivalView';

/** What an admin sees while there is nothing to sell. */
export function MenuSetup(): ReactElement {
  const { t } = useTranslation();
  const hasArticles = useMenu().items.length > 0;
  const [template, setTemplate] = useState<FestivalTemplate | null>(null);
  const { mutate: applyTemplate, isPending, error } = useApplyTemplate();

  return (
    <ScrollBody
      footer={
        template && (
          <>
            <ErrorNotice error={error} />
            <Button label={t('menu.useTemplate')} isLoading={isPending} onPress={() => applyTemplate(template)} />
          </>
        )
      }
    >
      <EmptyCard
        icon="fast-food"
        title={t('menu.noArticlesTitle')}
        message={t('menu.noArticlesMessage')}
        action={{
          label: t('menu.addArticle'),
          icon: 'add',
          variant: template ? 'secondary' : 'primary',
          onPress: () => router.navigate('/admin/articles/new'),
        }}
      />
      {!hasArticles && (
        <Section title={t('menu.templates')}>
          <TemplatePicker value={template} onChange={setTemplate} />
        </Section>
      )}
    </ScrollBody>
  );
}
