import type { ReactElement } from 'react';
import { PromotionFormScreen } from '@/components/vouchers/PromotionFormScreen';
import { PromotionRoute } from '@/components/vouchers/PromotionRoute';

export default function PromotionEditRoute(): ReactElement {
  return <PromotionRoute screen={PromotionFormScreen} />;
}
