import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { TableProps } from './TableRoute';

export function TableActions({ tableNo }: TableProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = tableNo === 0;
  return (
    <ButtonRow
      secondary={{ label: t('tables.bill'), isDisabled, onPress: () => router.navigate(`/table/${tableNo}/bill`) }}
      primary={{
        label: t('tables.order'),
        trailingIcon: 'arrow-forward',
        isDisabled,
        onPress: () => router.navigate(`/table/${tableNo}`),
      }}
    />
  );
}
