import { tableNoSchema } from '@wimpel/domain/common/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export interface TableProps {
  tableNo: number;
}

/** Renders `screen` for the valid table number in the URL. */
export function TableRoute({ screen: TableScreen }: { screen: ComponentType<TableProps> }): ReactElement {
  const { data: tableNo } = tableNoSchema.safeParse(Number(useLocalSearchParams().tableNo));
  if (tableNo === undefined) return <NotFoundScreen />;
  return (
    <AccessGate permission="takeOrders">
      <TableScreen key={tableNo} tableNo={tableNo} />
    </AccessGate>
  );
}
