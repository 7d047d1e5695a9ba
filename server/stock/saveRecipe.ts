import type { Recipe, RecipeRequest } from '@wimpel/domain/stock/stockSettings';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { findSettings, getSetting } from '../settings/settingQueries';
import { saveFormEdit } from '../settings/writeSettings';

/** Accepts archived ingredients, because recipes keep them. */
export async function saveRecipe(
  write: FestivalWrite,
  articleId: string,
  { lines, expectedUpdatedAt }: RecipeRequest,
): Promise<Recipe> {
  await getSetting(write, 'article', articleId);
  const ingredientIds = lines.map((line) => line.ingredientId);
  const ingredients = await findSettings(write, 'ingredient', ingredientIds);
  const unknownId = ingredientIds.find((id) => !ingredients.some((ingredient) => ingredient.id === id));
  if (unknownId) throw new HttpError('notFound', `lines: ingredient ${unknownId} does not exist`);

  return saveFormEdit(
    write,
    { type: 'recipe', id: articleId, festivalId: write.festivalId, isArchived: false, lines },
    expectedUpdatedAt,
  );
}
