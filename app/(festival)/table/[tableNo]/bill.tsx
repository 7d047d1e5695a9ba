import type { ReactElement } from 'react';
import { BillScreen } from '@/components/bill/BillScreen';
import { TableRoute } from '@/components/tables/TableRoute';

export default function BillRoute(): ReactElement {
  return <TableRoute screen={BillScreen} />;
}
