import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wimpel/domain/common/time';
import { buildMenu, MENU_SETTING_TYPES } from '@wimpel/domain/menu/buildMenu';
import { createSettingsIndex, mergeSettings } from '@wimpel/domain/settings/settingsIndex';
import { MILLI_PER_UNIT } from '@wimpel/domain/stock/quantity';
import { createPurchaseDraft, createStockMovement, type MovementDraft } from '@wimpel/domain/stock/stockMovement';
import { getCostSnapshotId, type PackCost } from '@wimpel/domain/stock/stockSettings';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import type { ServerContext } from '@wimpel/server/context';
import { listFestivalSettings } from '@wimpel/server/settings/settingQueries';
import { saveSettings, type SettingDraft } from '@wimpel/server/settings/writeSettings';
import { format, parseISO, subDays } from 'date-fns';
import { v5 as createNameBasedUuid } from 'uuid';
import { bookScriptedRegisters } from './bookScriptedRegisters';
import { DEMO_DECLARATIONS, DEMO_EXPENSES, DEMO_INGREDIENTS, DEMO_RECIPES, type IngredientSeed } from './demoStock';
import { ScriptedRegister } from './ScriptedRegister';
import type { SeededFestival } from './seedClub';

export function getSeededIngredientId({ clubId }: SeededFestival, name: string): string {
  return createNameBasedUuid(`ingredient/${name}`, clubId);
}

/** Saves `drafts`, and returns `seeded` with the menu that results. */
export function seedMenuSettings(
  context: ServerContext,
  seeded: SeededFestival,
  drafts: SettingDraft[],
): Promise<SeededFestival> {
  return runFestivalWrite(context, seeded, async (write) => {
    await saveSettings(write, drafts);
    // A past festival is archived while it is seeded, so the query below omits it.
    let settings = mergeSettings(createSettingsIndex(), [seeded.festival]);
    for (const type of MENU_SETTING_TYPES) settings = mergeSettings(settings, await listFestivalSettings(write, type));
    return { ...seeded, menu: buildMenu(settings, seeded.festival.modules.deposit) };
  });
}

function getPackCost({ packQty, packCostCents }: IngredientSeed, costFactor: number): PackCost {
  return { packQtyMilli: packQty * MILLI_PER_UNIT, packCostCents: Math.round(packCostCents * costFactor) };
}

function buildIngredientDrafts(seeded: SeededFestival, costFactor: number): SettingDraft[] {
  const { festivalId } = seeded;
  return Object.entries<IngredientSeed>(DEMO_INGREDIENTS).flatMap(([name, seed]): SettingDraft[] => {
    const { unit, lowQty } = seed;
    const id = getSeededIngredientId(seeded, name);
    const fields = { name, unit, lowQtyMilli: lowQty * MILLI_PER_UNIT, ...getPackCost(seed, 1) };
    const ingredient: SettingDraft = { ...fields, type: 'ingredient', id, festivalId: null, isArchived: false };
    if (costFactor === 1) return [ingredient];

    const snapshot = { id: getCostSnapshotId(festivalId, id), ingredientId: id, ...getPackCost(seed, costFactor) };
    return [ingredient, { ...snapshot, type: 'costSnapshot', festivalId, isArchived: false }];
  });
}

function buildArticleDrafts(seeded: SeededFestival): SettingDraft[] {
  return seeded.menu.items.flatMap(({ id, article }) => {
    const common = { id, festivalId: seeded.festivalId, isArchived: false };
    const drafts: SettingDraft[] = [];
    const lines = Object.entries(DEMO_RECIPES[article.name] ?? {}).map(([name, qtyMilli]) => ({
      ingredientId: getSeededIngredientId(seeded, name),
      qtyMilli,
    }));
    if (lines.length > 0) drafts.push({ ...common, type: 'recipe', lines });
    const [allergens, additives] = DEMO_DECLARATIONS[article.name] ?? [];
    if (allergens && additives) drafts.push({ ...common, type: 'declaration', allergens, additives });
    return drafts;
  });
}

function buildExpenseDrafts({ festivalId, festival }: SeededFestival, costFactor: number): SettingDraft[] {
  return DEMO_EXPENSES.map(([label, costGroup, amountCents, daysBeforeStart]) => ({
    type: 'expense',
    id: randomUUID(),
    festivalId,
    isArchived: false,
    label,
    costGroup,
    amountCents: Math.round(amountCents * costFactor),
    date: format(subDays(parseISO(festival.startDate), daysBeforeStart), 'yyyy-MM-dd'),
  }));
}

function bookMovements(
  context: ServerContext,
  seeded: SeededFestival,
  timeMs: number,
  buildDraft: (seed: IngredientSeed) => MovementDraft,
): Promise<void> {
  const admin = new ScriptedRegister(seeded, 'admin');
  admin.write(timeMs, ({ createId }) =>
    Object.entries<IngredientSeed>(DEMO_INGREDIENTS).map(([name, seed]) =>
      createStockMovement(createId(), getSeededIngredientId(seeded, name), buildDraft(seed)),
    ),
  );
  return bookScriptedRegisters(context, [admin]);
}

/**
 * Gives a festival with the demo menu its ingredients, purchases, recipes, allergens and expenses.
 * `costFactor` scales its costs, such as 0.9 for an earlier year. Sell from the returned festival,
 * whose menu has the recipes.
 */
export async function seedStock(
  context: ServerContext,
  seeded: SeededFestival,
  costFactor = 1,
): Promise<SeededFestival> {
  const stocked = await seedMenuSettings(context, seeded, [
    ...buildIngredientDrafts(seeded, costFactor),
    ...buildArticleDrafts(seeded),
    ...buildExpenseDrafts(seeded, costFactor),
  ]);
  await bookMovements(context, stocked, Date.parse(seeded.festival.startDate) - DAY_MS + 9 * HOUR_MS, (seed) =>
    createPurchaseDraft(seed.packCount, getPackCost(seed, costFactor)),
  );
  return stocked;
}

/** Books a count one hour ago, so that today's stock does not depend on the sales that were seeded before it. */
export function seedStockCount(context: ServerContext, seeded: SeededFestival): Promise<void> {
  return bookMovements(context, seeded, context.clock.now() - HOUR_MS, ({ countedQty }) => ({
    kind: 'count',
    qtyMilli: countedQty * MILLI_PER_UNIT,
  }));
}
