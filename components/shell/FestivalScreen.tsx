import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { FestivalBanners } from './FestivalBanners';
import { goBack } from './goBack';

/** A screen of the open festival, with a back button and the festival's banners. */
export function FestivalScreen(props: ScreenProps): ReactElement {
  return <Screen onBack={goBack} banner={<FestivalBanners />} {...props} />;
}
