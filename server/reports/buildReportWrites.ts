import { listOrderFacts } from '@wimpel/domain/reports/listOrderFacts';
import { listReceiptFacts } from '@wimpel/domain/reports/listReceiptFacts';
import {
  ARTICLE_MEASURES,
  sumMeasures,
  TOTAL_MEASURES,
  type Fact,
  type ReportFacts,
} from '@wimpel/domain/reports/measures';
import { filterRecords } from '@wimpel/domain/sync/records';
import { groupBy, mapValues } from 'es-toolkit';
import type { FestivalColumns } from '../database/tables';
import { buildIncrement, type RowWrite } from '../database/rowWrites';
import type { Booking } from '../sync/Booking';

function negateFact<Item extends Fact<object, Record<string, number>>>(fact: Item): Item {
  return { ...fact, values: mapValues(fact.values, (value = 0) => -value) };
}

function negateFacts({ totals, articles, waits }: ReportFacts): ReportFacts {
  return { totals: totals.map(negateFact), articles: articles.map(negateFact), waits: waits.map(negateFact) };
}

/** Each order adds its current facts and takes back its previous ones, so the arrival order does not matter. */
function listChanges({ records, bundles }: Booking): ReportFacts[] {
  const newIds = new Set(records.map((record) => record.id));
  return [
    ...filterRecords(records, 'receipt').map(listReceiptFacts),
    ...bundles.map((bundle) => listOrderFacts(bundle.records)),
    ...bundles.map((bundle) => negateFacts(listOrderFacts(bundle.records.filter(({ id }) => !newIds.has(id))))),
  ];
}

/** Sums `facts` by key, and omits the rows that would change nothing. */
function buildRows<Key extends object, Measure extends string>(
  { clubId, festivalId }: FestivalColumns,
  measures: readonly Measure[],
  facts: Fact<Key, Record<NoInfer<Measure>, number>>[],
): (FestivalColumns & Key & Record<Measure, number>)[] {
  return Object.values(groupBy(facts, (fact) => Object.values(fact.key).join())).flatMap((group) => {
    const sums = sumMeasures(
      measures,
      group.map((fact) => fact.values),
    );
    const hasEffect = measures.some((measure) => sums[measure] !== 0);
    return group[0] && hasEffect ? [{ clubId, festivalId, ...group[0].key, ...sums }] : [];
  });
}

export function buildReportWrites(booking: Booking): RowWrite[] {
  const changes = listChanges(booking);
  const totals = changes.flatMap((facts) => facts.totals);
  const articles = changes.flatMap((facts) => facts.articles);
  const waits = changes.flatMap((facts) => facts.waits);

  return [
    buildIncrement('reportTotals', TOTAL_MEASURES, buildRows(booking, TOTAL_MEASURES, totals)),
    buildIncrement('reportArticles', ARTICLE_MEASURES, buildRows(booking, ARTICLE_MEASURES, articles)),
    buildIncrement('reportWaits', ['lineCount'], buildRows(booking, ['lineCount'], waits)),
  ];
}
