import { createFestivalRequestSchema, operationModeSchema } from '@wimpel/domain/festivals/festival';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/shell/DateField';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card, ListCard } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { TextField } from '@/components/ui/form/TextField';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCreateFestival } from '@/hooks/festival/useFestivalList';
import { useNewId } from '@/hooks/useNewId';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const ICON_BY_MODE = { cloud: 'cloud', local: 'laptop', hybrid: 'git-compare' } as const;

export function CreateFestivalScreen(): ReactElement {
  const { t } = useTranslation();
  const today = format(useNow(), 'yyyy-MM-dd');
  const form = useSchemaForm({
    schema: createFestivalRequestSchema,
    defaultValues: { id: useNewId(), name: '', startDate: today, endDate: today, mode: 'cloud' },
    onSubmit: useCreateFestival(),
  });
  const [startDate, endDate, selectedMode] = form.watch(['startDate', 'endDate', 'mode']);

  return (
    <Screen title={t('festivals.newTitle')} onBack={goBack}>
      <FormBody form={form} submitButton={{ label: t('festivals.create') }}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('common.name')}
            placeholder={t('festivals.namePlaceholder')}
          />
          <DateField
            control={form.control}
            name="startDate"
            label={t('festivals.startDate')}
            onSelect={(date) => date > endDate && form.setValue('endDate', date)}
          />
          <DateField control={form.control} name="endDate" label={t('festivals.endDate')} minimumDate={startDate} />
        </Card>
        <Section title={t('festivals.mode')}>
          <ListCard>
            {operationModeSchema.options.map((mode) => (
              <ListRow
                key={mode}
                role="radio"
                aria-checked={mode === selectedMode}
                title={t(`festivals.modes.${mode}`)}
                subtitle={t(`festivals.modeDescriptions.${mode}`)}
                leading={<IconCircle icon={ICON_BY_MODE[mode]} tone="blue" />}
                trailing={<CheckMark isChecked={mode === selectedMode} />}
                onPress={() => form.setValue('mode', mode, { shouldDirty: true })}
              />
            ))}
          </ListCard>
        </Section>
      </FormBody>
    </Screen>
  );
}
