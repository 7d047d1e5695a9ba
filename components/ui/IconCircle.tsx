import type { ReactElement } from 'react';
import type { Tone } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './TintedCircle';

interface IconCircleProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconCircle({ icon, tone, size = 40 }: IconCircleProps): ReactElement {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} color={tone} size={size / 2} />
    </TintedCircle>
  );
}
