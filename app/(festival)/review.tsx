import type { ReactElement } from 'react';
import { ReviewScreen } from '@/components/review/ReviewScreen';
import { AccessGate } from '@/components/shell/AccessGate';

export default function ReviewRoute(): ReactElement {
  return (
    <AccessGate permission="manageCash">
      <ReviewScreen />
    </AccessGate>
  );
}
