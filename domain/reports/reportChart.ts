export interface ChartBar {
  axisLabel: string;
  label: string;
  /** One element per series. */
  valuesCents: number[];
  /** Drawn paler, so that the peaks stand out. */
  isMuted?: boolean;
}

/** A bar chart of amounts with one or two series, which the screen and the PDF both draw. */
export interface ReportChart {
  /** Unique among the charts of one card. */
  key: string;
  name: string;
  badge?: string;
  seriesNames: string[];
  bars: ChartBar[];
}
