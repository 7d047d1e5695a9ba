import type { StockUnit } from '@wimpel/domain/stock/quantity';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import type { Tone } from '@/constants/theme';

const ICON_BY_UNIT: Record<StockUnit, IconName> = { kg: 'scale', l: 'water', piece: 'cube' };

export function UnitIcon({ unit, tone = 'sky' }: { unit: StockUnit; tone?: Tone }): ReactElement {
  return <IconCircle icon={ICON_BY_UNIT[unit]} tone={tone} />;
}
