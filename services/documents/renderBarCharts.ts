import { html, type Html } from '@wimpel/domain/documents/html';
import { formatInteger } from '@wimpel/domain/formatting/formatMoney';
import type { ChartBar, ReportChart } from '@wimpel/domain/reports/reportChart';
import { MUTED_BAR_OPACITY, SERIES_COLORS } from '@/constants/charts';
import { LIGHT_PALETTE } from '@/constants/theme';
import type { ReportWording } from '@/types/reportWording';

const WIDTH = 520;
const HEIGHT = 138;
const PLOT_TOP = 14;
const PLOT_HEIGHT = 108;
const MAX_BAR_WIDTH = 44;
const MAX_FONT_SIZE = 8;
/** The width of the longest value label, in font sizes. */
const VALUE_LABEL_EMS = 3;

function renderLegend(seriesNames: string[]): Html[] {
  return seriesNames.map(
    (name, index) => html`<span class="legend"><i style="background: ${SERIES_COLORS[index]}"></i>${name}</span>`,
  );
}

/** Prints each value in whole euros above its bar, because paper cannot be tapped. */
function renderBarChart(
  { name, badge, seriesNames, bars }: ReportChart,
  getY: (cents: number) => number,
  { t, language }: ReportWording,
): Html {
  const bandWidth = WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.84 * bandWidth) / seriesNames.length);
  const valueFontSize = Math.min(MAX_FONT_SIZE, barWidth / VALUE_LABEL_EMS);

  function renderBar({ axisLabel, valuesCents, isMuted }: ChartBar, barIndex: number): Html {
    const centerX = (barIndex + 0.5) * bandWidth;
    const columns = valuesCents.map((cents, seriesIndex) => {
      const x = centerX + (seriesIndex - valuesCents.length / 2) * barWidth;
      const top = getY(Math.max(0, cents));
      const label = cents === 0 ? '' : formatInteger(Math.round(cents / 100), language);
      return html`<rect
          x="${x + 0.5}"
          y="${top}"
          width="${barWidth - 1}"
          height="${getY(Math.min(0, cents)) - top}"
          rx="3"
          fill="${SERIES_COLORS[seriesIndex]}"
          fill-opacity="${isMuted ? MUTED_BAR_OPACITY : 1}"
        />
        <text x="${x + barWidth / 2}" y="${top - 3}" font-size="${valueFontSize}">${label}</text>`;
    });
    return html`${columns}<text x="${centerX}" y="${HEIGHT - 4}" fill="${LIGHT_PALETTE.muted}">${axisLabel}</text>`;
  }

  return html`<figure>
    <figcaption>
      <b>${name}</b><span class="muted unit">${t('reports.export.inEuros')}</span>
      ${seriesNames.length > 1 && renderLegend(seriesNames)} ${badge && html`<span class="badge">${badge}</span>`}
    </figcaption>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" text-anchor="middle" font-size="${MAX_FONT_SIZE}">
      <line x2="${WIDTH}" y1="${getY(0)}" y2="${getY(0)}" stroke="${LIGHT_PALETTE.border}" />
      ${bars.map(renderBar)}
    </svg>
  </figure>`;
}

/** All of `charts` share one scale, so that their bars can be compared. */
export function renderBarCharts(charts: ReportChart[], wording: ReportWording): Html[] {
  const values = charts.flatMap((chart) => chart.bars).flatMap((bar) => bar.valuesCents);
  const maxCents = Math.max(1, ...values);
  const minCents = Math.min(0, ...values);
  const getY = (cents: number): number => PLOT_TOP + (PLOT_HEIGHT * (maxCents - cents)) / (maxCents - minCents);
  return charts.map((chart) => renderBarChart(chart, getY, wording));
}
