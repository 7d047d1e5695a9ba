import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { usePromotions, type PromotionSummary } from '@/hooks/vouchers/usePromotions';

/** Renders `screen` for the promotion in the URL. */
export function PromotionRoute({ screen: LoadedScreen }: { screen: ComponentType<PromotionSummary> }): ReactElement {
  const { promotionId } = useLocalSearchParams();
  const summary = usePromotions().find(({ promotion }) => promotion.id === promotionId);
  return summary ? <LoadedScreen {...summary} /> : <NotFoundScreen />;
}
