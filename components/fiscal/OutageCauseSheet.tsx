import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { ReasonField } from '@/components/ui/form/ReasonField';
import { Text } from '@/components/ui/Text';
import { useOutageCauseForm } from '@/hooks/fiscal/useSignatureReport';

export function OutageCauseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useOutageCauseForm(onClose);
  return (
    <FormSheet title={t('fiscal.causeTitle')} form={form} onClose={onClose}>
      <Text color="muted">{t('fiscal.causeHint')}</Text>
      <ReasonField control={form.control} name="text" presets={t('fiscal.causePresets', { returnObjects: true })} />
    </FormSheet>
  );
}
