import { createFestivalRequestSchema } from '@wimpel/domain/festivals/festival';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCreateFestival } from '@/hooks/festival/useFestivalList';
import { useNewId } from '@/hooks/useNewId';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { ModeSection, NameAndDateFields } from './FestivalFields';
import { TemplatePicker } from './TemplatePicker';

export function CreateFestivalScreen(): ReactElement {
  const { t } = useTranslation();
  const today = format(useNow(), 'yyyy-MM-dd');
  const form = useSchemaForm({
    schema: createFestivalRequestSchema,
    defaultValues: { id: useNewId(), name: '', startDate: today, endDate: today, mode: 'cloud' },
    onSubmit: useCreateFestival(),
  });

  return (
    <Screen title={t('festivals.newTitle')} onBack={goBack}>
      <FormBody form={form} submitButton={{ label: t('festivals.create') }}>
        <FormProvider {...form}>
          <Card>
            <NameAndDateFields />
          </Card>
          <Section title={t('admin.menu')}>
            <TemplatePicker
              offersEmptyMenu
              value={form.watch('template') ?? null}
              onChange={(template) => form.setValue('template', template, { shouldDirty: true })}
            />
          </Section>
          <ModeSection />
        </FormProvider>
      </FormBody>
    </Screen>
  );
}
