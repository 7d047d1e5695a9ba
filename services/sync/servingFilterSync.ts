import { getServingFilterId, type FilterSelection, type ServingFilter } from '@wimpel/domain/serving/servingFilter';
import { getNextUpdatedAt } from '@wimpel/domain/settings/settingVersion';
import { NIL as NIL_UUID } from 'uuid';
import type { FestivalReplica } from './FestivalReplica';

/** Marks an edit that only the device holds. The node's copy has a higher `nodeId` and so replaces it. */
const UNSENT_NODE_ID = NIL_UUID;

function findOwnFilter({ identity, cache }: FestivalReplica): ServingFilter | undefined {
  return cache.settings.index.servingFilter[getServingFilterId(identity.festivalId, identity.userId)];
}

export function findUnsentFilter(replica: FestivalReplica): ServingFilter | undefined {
  const filter = findOwnFilter(replica);
  return filter?.nodeId === UNSENT_NODE_ID ? filter : undefined;
}

export function saveFilterOnDevice(
  replica: FestivalReplica,
  { categoryIds, articleIds }: FilterSelection,
  nowMs: number,
): Promise<void> {
  const { festivalId, userId } = replica.identity;
  replica.mergeSettings([
    {
      type: 'servingFilter',
      id: getServingFilterId(festivalId, userId),
      festivalId,
      userId,
      categoryIds,
      articleIds,
      isArchived: false,
      updatedAt: getNextUpdatedAt(nowMs, findOwnFilter(replica)),
      nodeId: UNSENT_NODE_ID,
    },
  ]);
  return replica.cache.save();
}
