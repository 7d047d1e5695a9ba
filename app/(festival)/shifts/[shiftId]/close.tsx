import type { ReactElement } from 'react';
import { CloseShiftScreen } from '@/components/shifts/CloseShiftScreen';
import { ShiftRoute } from '@/components/shifts/ShiftRoute';

export default function CloseShiftRoute(): ReactElement {
  return <ShiftRoute screen={CloseShiftScreen} />;
}
