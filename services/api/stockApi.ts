import type { OwnConsumptionEntry } from '@wimpel/domain/stock/ownConsumption';
import type { MovementCursor, MovementPage } from '@wimpel/domain/stock/stockMovement';
import type { Ingredient, IngredientRequest, Recipe, RecipeRequest } from '@wimpel/domain/stock/stockSettings';
import type { FestivalApi } from './FestivalApi';

export function saveIngredient(api: FestivalApi, id: string, body: IngredientRequest): Promise<Ingredient> {
  return api.request({ method: 'PUT', path: `/ingredients/${id}`, body });
}

export function archiveIngredient(api: FestivalApi, id: string): Promise<Ingredient> {
  return api.request({ method: 'DELETE', path: `/ingredients/${id}` });
}

export function fetchMovements(api: FestivalApi, ingredientId: string, query: MovementCursor): Promise<MovementPage> {
  return api.request({ method: 'GET', path: `/ingredients/${ingredientId}/movements`, query });
}

export function saveRecipe(api: FestivalApi, articleId: string, body: RecipeRequest): Promise<Recipe> {
  return api.request({ method: 'PUT', path: `/articles/${articleId}/recipe`, body });
}

export function fetchOwnConsumption(api: FestivalApi): Promise<OwnConsumptionEntry[]> {
  return api.request({ method: 'GET', path: '/own-consumption' });
}
