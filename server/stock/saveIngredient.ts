import { LIMITS } from '@wimpel/domain/common/limits';
import { toTimestamp } from '@wimpel/domain/common/time';
import { isSameUnitCost } from '@wimpel/domain/stock/costs';
import { getCostSnapshotId, type Ingredient, type IngredientRequest } from '@wimpel/domain/stock/stockSettings';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { findSetting, findSettings, listClubSettings } from '../settings/settingQueries';
import { saveFormEdit, saveSettings, type SettingDraft } from '../settings/writeSettings';

/**
 * Keeps the cost of `previous` for past festivals, and lets the others follow the ingredient. A festival
 * is past if it is closed, or if it has ended and the edit is made from another one.
 */
async function updateCostSnapshots(write: FestivalWrite, previous: Ingredient): Promise<void> {
  const { id: ingredientId, packQtyMilli, packCostCents } = previous;
  const today = toTimestamp(write.context.clock.now()).slice(0, 10);
  const festivals = await listClubSettings(write, 'festival');
  const snapshotIds = festivals.map((festival) => getCostSnapshotId(festival.id, ingredientId));
  const snapshots = await findSettings(write, 'costSnapshot', snapshotIds);

  const drafts = festivals.flatMap(({ festivalId, status, endDate }): SettingDraft[] => {
    const isPast = status === 'closed' || (endDate < today && festivalId !== write.festivalId);
    const snapshot = snapshots.find((candidate) => candidate.festivalId === festivalId && !candidate.isArchived);
    if (snapshot) return isPast ? [] : [{ ...snapshot, isArchived: true }];
    if (!isPast) return [];
    const id = getCostSnapshotId(festivalId, ingredientId);
    return [{ type: 'costSnapshot', id, festivalId, isArchived: false, ingredientId, packQtyMilli, packCostCents }];
  });
  await saveSettings(write, drafts);
}

export async function saveIngredient(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, ...fields }: IngredientRequest,
): Promise<Ingredient> {
  const current = await findSetting(write, 'ingredient', id);
  if (current && current.unit !== fields.unit) {
    throw new HttpError('invalidInput', `unit (${fields.unit}) differs from the stored unit (${current.unit})`, 'unit');
  }
  const isNew = !current || current.isArchived;
  if (isNew && (await listClubSettings(write, 'ingredient')).length >= LIMITS.ingredientsPerClub) {
    throw new HttpError('tooManyIngredients', `a club has at most ${LIMITS.ingredientsPerClub} ingredients`);
  }

  if (current && !isSameUnitCost(current, fields)) await updateCostSnapshots(write, current);
  return saveFormEdit(
    write,
    { ...fields, type: 'ingredient', id, festivalId: null, isArchived: false },
    expectedUpdatedAt,
  );
}
