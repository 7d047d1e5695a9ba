import { clubRequestSchema } from '@wimpel/domain/clubs/clubRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';
import { useClubForm } from '@/hooks/admin/useClubForm';
import { AddressFields } from './AddressFields';

const TIP_RECIPIENTS = clubRequestSchema.shape.tipRecipient.options;

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useClubForm(goBack);
  const { control } = form;

  return (
    <FestivalScreen title={t('admin.clubDetails')} subtitle={t('admin.clubScope')}>
      <FormBody form={form}>
        <Card>
          <TextField control={control} name="name" label={t('common.name')} />
          <AddressFields control={control} name="address" />
          <TextField
            control={control}
            name="timeZone"
            label={t('admin.timeZone')}
            hint={t('admin.timeZoneHint')}
            autoCorrect={false}
          />
        </Card>
        <Section title={t('admin.taxes')}>
          <Card>
            <TextField
              control={control}
              name="taxNumber"
              label={t('admin.taxNumber')}
              hint={t('admin.taxNumberHint')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <SwitchField
              control={control}
              name="isSmallBusiness"
              title={t('admin.smallBusiness')}
              subtitle={t('admin.smallBusinessHint')}
            />
            <ChoiceField
              control={control}
              name="tipRecipient"
              appearance="segments"
              label={t('admin.tipRecipient')}
              hint={t(`admin.tipHints.${form.watch('tipRecipient')}`)}
              options={TIP_RECIPIENTS.map((value) => ({ value, label: t(`admin.tipRecipients.${value}`) }))}
            />
          </Card>
        </Section>
      </FormBody>
    </FestivalScreen>
  );
}
