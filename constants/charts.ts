import { CHART_COLORS } from './theme';

/** A report, then the base that it is compared with. */
export const SERIES_COLORS = [CHART_COLORS.blue, CHART_COLORS.amber];

export const MUTED_BAR_OPACITY = 0.42;
