import type { ReactElement } from 'react';
import { PlanBanner } from '@/components/plans/PlanBanner';
import { QueueBanner } from '@/components/sync/QueueBanner';

/** Everything that must reach the user on whichever screen is open. */
export function FestivalBanners(): ReactElement {
  return (
    <>
      <QueueBanner />
      <PlanBanner />
    </>
  );
}
