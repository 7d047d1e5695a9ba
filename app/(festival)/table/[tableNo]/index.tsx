import type { ReactElement } from 'react';
import { OrderScreen } from '@/components/ordering/OrderScreen';
import { TableRoute } from '@/components/tables/TableRoute';

export default function OrderRoute(): ReactElement {
  return <TableRoute screen={OrderScreen} />;
}
