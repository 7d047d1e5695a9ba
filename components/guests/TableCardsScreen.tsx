import { tableCardFormatSchema } from '@wimpel/domain/guests/tableCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { TextField } from '@/components/ui/form/TextField';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTheme } from '@/contexts/ThemeContext';
import { useGuestNode } from '@/hooks/guests/useGuestNode';
import { useTableCardsForm } from '@/hooks/guests/useTableCardsForm';
import { GuestNodeField } from './GuestNodeField';
import { TableCardPreview } from './TableCardPreview';

/** At 100% text size. */
const MIN_FIELD_WIDTH = 80;

export function TableCardsScreen(): ReactElement {
  const { t } = useTranslation();
  const node = useGuestNode();
  const { form, firstCard } = useTableCardsForm(node);
  const fieldStyle = { minWidth: MIN_FIELD_WIDTH * useTheme().fontScale };
  const { control } = form;
  const format = form.watch('format');

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <Button icon="share-outline" label={t('cash.sharePdf')} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <FestivalScreen title={t('guests.tableCards')}>
      <ScrollBody footer={footer}>
        <TableCardPreview card={firstCard} isPortrait={format === 'flat'} />
        <Card>
          <Row wraps gap="md" align="flex-start">
            <Column fills style={fieldStyle}>
              <TextField control={control} name="firstTableNo" label={t('guests.firstTable')} inputMode="numeric" />
            </Column>
            <Column fills style={fieldStyle}>
              <TextField control={control} name="lastTableNo" label={t('guests.lastTable')} inputMode="numeric" />
            </Column>
          </Row>
          <ChoiceField
            control={control}
            name="format"
            appearance="segments"
            label={t('guests.format')}
            hint={t(`guests.formatHints.${format}`)}
            options={tableCardFormatSchema.options.map((value) => ({ value, label: t(`guests.formats.${value}`) }))}
          />
        </Card>
        {firstCard.url === null ? (
          <Notice tone="blue" message={t('guests.withoutQr')} />
        ) : (
          <Card>
            <GuestNodeField node={node} />
          </Card>
        )}
      </ScrollBody>
    </FestivalScreen>
  );
}
