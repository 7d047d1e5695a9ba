import type { ReactElement } from 'react';
import { ExportsScreen } from '@/components/exports/ExportsScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function ExportsRoute(): ReactElement {
  return (
    <AccessGate permission="administer">
      <ExportsScreen />
    </AccessGate>
  );
}
