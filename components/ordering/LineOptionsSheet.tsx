import { hasNotePreset, togglePresetInNote } from '@wimpel/domain/orders/cart';
import type { DraftLine } from '@wimpel/domain/orders/createOrder';
import { orderLineSchema } from '@wimpel/domain/orders/orderRecords';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormSheet } from '@/components/shell/FormSheet';
import { DividedList } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { StepperField } from '@/components/ui/form/StepperField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Row } from '@/components/ui/Layout';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const lineOptionsSchema = orderLineSchema.pick({ qty: true, note: true, takeAway: true, ownUse: true });

interface LineOptionsSheetProps {
  line: DraftLine;
  quantityField: { label: string; max: number; showsMax?: boolean } | null;
  onSave: (values: z.output<typeof lineOptionsSchema>) => unknown;
  onClose: () => void;
}

export function LineOptionsSheet({ line, quantityField, onSave, onClose }: LineOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const presets = useMenu().itemsById[line.articleId]?.category.notePresets ?? [];
  const form = useSchemaForm({
    schema: lineOptionsSchema,
    defaultValues: pick(line, ['qty', 'note', 'takeAway', 'ownUse']),
    onSubmit: onSave,
    onSuccess: onClose,
  });
  const note = form.watch('note');

  return (
    <FormSheet title={line.name} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="note"
        label={t('ordering.specialRequest')}
        placeholder={t('ordering.notePlaceholder')}
        enterKeyHint="done"
      />
      {presets.length > 0 && (
        <Row wraps>
          {presets.map((preset) => (
            <Chip
              key={preset}
              role="checkbox"
              label={preset}
              isSelected={hasNotePreset(note, preset)}
              onPress={() => form.setValue('note', togglePresetInNote(note, preset), { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
      <DividedList>
        {quantityField && <StepperField control={form.control} name="qty" {...quantityField} />}
        <SwitchField control={form.control} name="takeAway" title={t('ordering.takeAway')} />
        <SwitchField
          control={form.control}
          name="ownUse"
          title={t('ordering.ownUse')}
          subtitle={t('ordering.ownUseHint')}
        />
      </DividedList>
    </FormSheet>
  );
}
