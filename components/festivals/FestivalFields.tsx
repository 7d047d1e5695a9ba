import { operationModeSchema, type Festival } from '@wimpel/domain/festivals/festival';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/shell/DateField';
import { ListCard } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { OptionRow } from './OptionRow';

/** The values that the forms for creating and editing a festival share through `FormProvider`. */
type SharedValues = Pick<Festival, 'name' | 'startDate' | 'endDate' | 'mode'>;

const ICON_BY_MODE = { cloud: 'cloud', local: 'laptop', hybrid: 'git-compare' } as const;

export function NameAndDateFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SharedValues>();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} placeholder={t('festivals.namePlaceholder')} />
      <DateField
        control={control}
        name="startDate"
        label={t('festivals.startDate')}
        onSelect={(date) => date > endDate && setValue('endDate', date)}
      />
      <DateField control={control} name="endDate" label={t('festivals.endDate')} minimumDate={startDate} />
    </>
  );
}

export function ModeSection(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SharedValues>();
  const selectedMode = useWatch({ control, name: 'mode' });
  return (
    <Section title={t('festivals.mode')}>
      <ListCard>
        {operationModeSchema.options.map((mode) => (
          <OptionRow
            key={mode}
            title={t(`festivals.modes.${mode}`)}
            subtitle={t(`festivals.modeDescriptions.${mode}`)}
            icon={ICON_BY_MODE[mode]}
            isSelected={mode === selectedMode}
            onPress={() => setValue('mode', mode, { shouldDirty: true })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
