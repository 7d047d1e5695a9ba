import type { ReactElement } from 'react';
import { ShiftReportScreen } from '@/components/shifts/ShiftReportScreen';
import { ShiftRoute } from '@/components/shifts/ShiftRoute';

export default function ShiftReportRoute(): ReactElement {
  return <ShiftRoute screen={ShiftReportScreen} />;
}
