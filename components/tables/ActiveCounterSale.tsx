import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyCard } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePreferences } from '@/hooks/usePreferences';
import type { TableProps } from './TableRoute';

/** Replaces the table entry while the device sells at a stand. */
export function ActiveCounterSale({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const [, setPreferences] = usePreferences();
  return (
    <ScrollBody
      footer={
        <ButtonRow
          secondary={{ label: t('tables.endCounterSale'), onPress: () => setPreferences({ counterSale: null }) }}
          primary={{
            label: t('tables.keepSelling'),
            trailingIcon: 'arrow-forward',
            onPress: () => router.navigate(`/table/${tableNo}`),
          }}
        />
      }
    >
      <EmptyCard
        icon="storefront"
        title={t('tables.counterSale')}
        message={t('tables.counterSaleActive', { tableNo })}
      />
    </ScrollBody>
  );
}
