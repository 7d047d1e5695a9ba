import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { usePlanBanner } from '@/components/plans/usePlanBanner';
import { useSlipFailureBanner } from '@/components/printing/useSlipFailureBanner';
import { useQueueBanner } from '@/components/sync/useQueueBanner';
import { BannerStack } from './BannerStack';

/** Everything that must reach the user on whichever screen is open. */
export function FestivalBanners(): ReactElement {
  const slipFailureBanner = useSlipFailureBanner();
  const queueBanner = useQueueBanner();
  const plan = usePlanBanner();
  return (
    <>
      <BannerStack banners={compact([slipFailureBanner, queueBanner, plan?.banner])} />
      {plan?.sheet}
    </>
  );
}
