import { sumBy } from 'es-toolkit';
import type { WaitingStatistics } from './report';

/** The number of order lines by their waiting time in seconds. */
export type WaitHistogram = Record<number, number>;

interface Bin {
  seconds: number;
  lineCount: number;
}

function listSortedBins(histograms: WaitHistogram[]): Bin[] {
  const bins: Bin[] = [];
  for (const histogram of histograms) {
    for (const seconds of Object.keys(histogram).map(Number))
      bins.push({ seconds, lineCount: histogram[seconds] ?? 0 });
  }
  return bins.sort((left, right) => left.seconds - right.seconds);
}

/** `rank` 1 is the shortest wait. */
function getSecondsAtRank(bins: Bin[], rank: number): number {
  let lineCount = 0;
  for (const bin of bins) {
    lineCount += bin.lineCount;
    if (lineCount >= rank) return bin.seconds;
  }
  throw new RangeError(`rank (${rank}) exceeds lineCount (${lineCount})`);
}

/** Throws if `histograms` hold no line. */
export function summarizeWaits(histograms: WaitHistogram[]): WaitingStatistics {
  const bins = listSortedBins(histograms);
  const lineCount = sumBy(bins, (bin) => bin.lineCount);
  const middleRanks = [Math.ceil(lineCount / 2), Math.floor(lineCount / 2) + 1];
  return {
    lineCount,
    meanSeconds: Math.round(sumBy(bins, (bin) => bin.seconds * bin.lineCount) / lineCount),
    medianSeconds: Math.round(sumBy(middleRanks, (rank) => getSecondsAtRank(bins, rank)) / 2),
    percentile90Seconds: getSecondsAtRank(bins, Math.ceil((9 * lineCount) / 10)),
  };
}
