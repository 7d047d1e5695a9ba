import type { ReactElement } from 'react';
import { SignaturesScreen } from '@/components/fiscal/SignaturesScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function SignaturesRoute(): ReactElement {
  return (
    <AccessGate permission="administer">
      <SignaturesScreen />
    </AccessGate>
  );
}
