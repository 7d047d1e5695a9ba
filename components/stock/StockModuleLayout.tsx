import type { ReactElement } from 'react';
import { AccessGate } from '@/components/shell/AccessGate';
import { HeaderlessStack } from '@/components/shell/HeaderlessStack';

export function StockModuleLayout(): ReactElement {
  return (
    <AccessGate permission="administer" module="stock">
      <HeaderlessStack />
    </AccessGate>
  );
}
