import { LIMITS } from '@wimpel/domain/common/limits';
import type {
  Article,
  ArticleRequest,
  Category,
  CategoryRequest,
  Cluster,
  ClusterRequest,
} from '@wimpel/domain/menu/menuSettings';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { findSetting, getSetting, listFestivalSettings } from '../settings/settingQueries';
import { saveFormEdit, saveSettings } from '../settings/writeSettings';

interface MenuTableSummary {
  entryCount: number;
  nextSort: number;
}

export async function summarizeTable(
  { db, clubId, festivalId }: FestivalWrite,
  table: 'categories' | 'clusters' | 'articles',
): Promise<MenuTableSummary> {
  const { entryCount, maxSort } = await db
    .selectFrom(table)
    .select(({ fn }) => [fn.countAll<number>().as('entryCount'), fn.max<number | null>('sort').as('maxSort')])
    .where('clubId', '=', clubId)
    .where('festivalId', '=', festivalId)
    .where('isArchived', '=', false)
    .executeTakeFirstOrThrow();
  return { entryCount, nextSort: (maxSort ?? -1) + 1 };
}

export function checkArticleLimit(articleCount: number): void {
  if (articleCount > LIMITS.articlesPerFestival) {
    throw new HttpError('tooManyArticles', `a festival has at most ${LIMITS.articlesPerFestival} articles`);
  }
}

export async function saveCategory(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, ...fields }: CategoryRequest,
): Promise<Category> {
  const current = await findSetting(write, 'category', id);
  const sort = current?.sort ?? (await summarizeTable(write, 'categories')).nextSort;
  return saveFormEdit(
    write,
    { ...fields, type: 'category', id, festivalId: write.festivalId, isArchived: false, sort },
    expectedUpdatedAt,
  );
}

/** Moving a cluster to another category moves its articles with it. */
export async function saveCluster(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, ...fields }: ClusterRequest,
): Promise<Cluster> {
  const { categoryId } = fields;
  await getSetting(write, 'category', categoryId, 'categoryId');
  const current = await findSetting(write, 'cluster', id);
  const sort = current?.sort ?? (await summarizeTable(write, 'clusters')).nextSort;
  const cluster = await saveFormEdit(
    write,
    { ...fields, type: 'cluster', id, festivalId: write.festivalId, isArchived: false, sort },
    expectedUpdatedAt,
  );

  if (current && current.categoryId !== categoryId) {
    const articles = await listFestivalSettings(write, 'article');
    await saveSettings(
      write,
      articles.filter((article) => article.clusterId === id).map((article) => ({ ...article, categoryId })),
    );
  }
  return cluster;
}

export async function saveArticle(
  write: FestivalWrite,
  id: string,
  { expectedUpdatedAt, ...fields }: ArticleRequest,
): Promise<Article> {
  await getSetting(write, 'category', fields.categoryId, 'categoryId');
  const cluster = fields.clusterId ? await getSetting(write, 'cluster', fields.clusterId, 'clusterId') : null;
  if (cluster && cluster.categoryId !== fields.categoryId) {
    throw new HttpError('invalidInput', `clusterId ${cluster.id} is not in category ${fields.categoryId}`, 'clusterId');
  }

  const current = await findSetting(write, 'article', id);
  const { entryCount, nextSort } = await summarizeTable(write, 'articles');
  if (!current || current.isArchived) checkArticleLimit(entryCount + 1);
  const { sort, originId } = current ?? { sort: nextSort, originId: id };
  return saveFormEdit(
    write,
    { ...fields, type: 'article', id, festivalId: write.festivalId, isArchived: false, sort, originId },
    expectedUpdatedAt,
  );
}
