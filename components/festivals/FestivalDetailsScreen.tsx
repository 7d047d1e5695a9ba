import { MAX_CUTOFF_HOUR } from '@wimpel/domain/festivals/festival';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '@/components/admin/AddressFields';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { StepperField } from '@/components/ui/form/StepperField';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFestivalForm } from '@/hooks/admin/useFestivalForm';
import { ModeSection, NameAndDateFields } from './FestivalFields';

export function FestivalDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useFestivalForm(goBack);
  return (
    <FestivalScreen title={t('festivals.details')}>
      <FormBody form={form}>
        <FormProvider {...form}>
          <Card>
            <NameAndDateFields />
            <Column gap="none">
              <StepperField
                control={form.control}
                name="businessDayCutoffHour"
                label={t('festivals.cutoff')}
                min={0}
                max={MAX_CUTOFF_HOUR}
              />
              <Text variant="caption" color="muted">
                {t('festivals.cutoffHint', { hour: form.watch('businessDayCutoffHour') })}
              </Text>
            </Column>
          </Card>
          <Section title={t('festivals.venue')}>
            <Card>
              <Text color="muted">{t('festivals.venueHint')}</Text>
              <AddressFields control={form.control} name="venueAddress" />
            </Card>
          </Section>
          <ModeSection />
        </FormProvider>
      </FormBody>
    </FestivalScreen>
  );
}
