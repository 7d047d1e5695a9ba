import { randomUUID } from 'node:crypto';
import { VAT_RATE_BY_CLASS, type Article, type Category, type VatClass } from '@wimpel/domain/menu/menuSettings';
import type { Setting } from '@wimpel/domain/settings/setting';
import type { FestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { saveSettings, type SettingDraft } from '@wimpel/server/settings/writeSettings';
import { compact, uniq } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';

interface ArticleSeed extends Pick<Article, 'name' | 'priceCents' | 'icon'> {
  variant?: string;
  depositCents?: number;
  cluster?: string;
  vatClass?: VatClass;
  isSoldOut?: boolean;
}

export interface CategorySeed extends Pick<Category, 'name' | 'color' | 'notePresets'> {
  vatClass: VatClass;
  articles: ArticleSeed[];
}

function buildDrafts({ clubId, festivalId }: FestivalWrite, seed: CategorySeed, sort: number): SettingDraft[] {
  const common = { festivalId, isArchived: false };
  const categoryId = randomUUID();
  const getClusterId = (name: string): string => createNameBasedUuid(name, categoryId);
  const clusterNames = uniq(compact(seed.articles.map((article) => article.cluster)));

  return [
    {
      ...common,
      type: 'category',
      id: categoryId,
      name: seed.name,
      color: seed.color,
      notePresets: seed.notePresets,
      sort,
    },
    ...clusterNames.map((name, index): SettingDraft => ({
      ...common,
      type: 'cluster',
      id: getClusterId(name),
      categoryId,
      name,
      sort: index,
    })),
    ...seed.articles.flatMap(
      (
        { cluster, vatClass = seed.vatClass, isSoldOut, variant = null, depositCents = 0, ...fields },
        index,
      ): SettingDraft[] => {
        const id = randomUUID();
        const article: SettingDraft = {
          ...common,
          ...fields,
          type: 'article',
          id,
          categoryId,
          variant,
          depositCents,
          originId: createNameBasedUuid(`${fields.name}/${variant}`, clubId),
          clusterId: cluster ? getClusterId(cluster) : null,
          vatRate: VAT_RATE_BY_CLASS[vatClass],
          takeAwayVatRate: VAT_RATE_BY_CLASS[vatClass],
          active: true,
          sort: index,
        };
        return isSoldOut ? [article, { ...common, type: 'soldOutFlag', id, isSoldOut }] : [article];
      },
    ),
  ];
}

export function seedMenu(write: FestivalWrite, categories: CategorySeed[]): Promise<Setting[]> {
  return saveSettings(
    write,
    categories.flatMap((category, index) => buildDrafts(write, category, index)),
  );
}
