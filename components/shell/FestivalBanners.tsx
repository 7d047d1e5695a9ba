import type { ReactElement } from 'react';
import { PlanBanner } from '@/components/plans/PlanBanner';
import { SlipFailureBanner } from '@/components/printing/SlipFailureBanner';
import { QueueBanner } from '@/components/sync/QueueBanner';

/** Everything that must reach the user on whichever screen is open. */
export function FestivalBanners(): ReactElement {
  return (
    <>
      <SlipFailureBanner />
      <QueueBanner />
      <PlanBanner />
    </>
  );
}
