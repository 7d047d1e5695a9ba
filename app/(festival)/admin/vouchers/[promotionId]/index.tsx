import type { ReactElement } from 'react';
import { PromotionRoute } from '@/components/vouchers/PromotionRoute';
import { PromotionScreen } from '@/components/vouchers/PromotionScreen';

export default function PromotionViewRoute(): ReactElement {
  return <PromotionRoute screen={PromotionScreen} />;
}
