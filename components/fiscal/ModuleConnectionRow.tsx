import type { FiscalConnection } from '@wimpel/domain/fiscal/fiscalSettings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/shell/FormSheet';
import { TextField } from '@/components/ui/form/TextField';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useConnectionForm, useFiscalConnection } from '@/hooks/fiscal/useFiscalSettings';
import { useKnownNodes } from '@/hooks/nodes/useNodes';
import { FiscalValues } from './FiscalValues';

function ConnectionDetails({ connection }: { connection: FiscalConnection }): ReactElement {
  const { t } = useTranslation();
  const { signingNodeId } = useFestival();
  const node = useKnownNodes().find(({ nodeId }) => nodeId === signingNodeId);
  const rows = [
    { label: t('fiscal.signingNode'), amount: node ? t(`nodes.kinds.${node.kind}`) : t('fiscal.formerNode') },
    { label: t('fiscal.tseSerial'), amount: connection.tseSerial },
  ];
  return <FiscalValues rows={rows} />;
}

function ConnectionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const connection = useFiscalConnection();
  const form = useConnectionForm(() => {
    showToast({ tone: 'green', message: t('fiscal.testPassed') });
    onClose();
  });
  return (
    <FormSheet
      title={t('fiscal.connection')}
      form={form}
      submitButton={{ label: t('fiscal.testAndSave') }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="url"
        label={t('fiscal.address')}
        hint={t('fiscal.addressHint')}
        placeholder={t('fiscal.addressPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      {connection && <ConnectionDetails connection={connection} />}
    </FormSheet>
  );
}

export function ModuleConnectionRow(): ReactElement {
  const { t } = useTranslation();
  const formatMoment = useFormatMoment();
  const connection = useFiscalConnection();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('fiscal.connection')}
        subtitle={
          connection ? t('fiscal.testedAt', { time: formatMoment(connection.updatedAt) }) : t('fiscal.notTested')
        }
        leading={connection ? <IconCircle icon="checkmark" tone="green" /> : <IconCircle icon="link" tone="amber" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ConnectionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
