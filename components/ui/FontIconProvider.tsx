import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement, ReactNode } from 'react';
import { IconSetContext, type IconSet } from './IconSetContext';

const FONT_ICON_SET: IconSet = {
  InterfaceGlyph: (props) => <Ionicons aria-hidden {...props} />,
  FoodGlyph: (props) => <MaterialCommunityIcons aria-hidden {...props} />,
};

export function FontIconProvider({ children }: { children: ReactNode }): ReactElement {
  return <IconSetContext value={FONT_ICON_SET}>{children}</IconSetContext>;
}
