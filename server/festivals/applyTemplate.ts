import type { FestivalTemplate } from '@wimpel/domain/festivals/festival';
import { buildStarterMenu } from '@wimpel/domain/menu/buildStarterMenu';
import type { Setting } from '@wimpel/domain/settings/setting';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { checkArticleLimit, summarizeTable } from '../menu/saveMenuEntries';
import { listFestivalSettings } from '../settings/settingQueries';
import { saveSettings } from '../settings/writeSettings';
import { copyFestival } from './copyFestival';

async function hasVisibleArticles(write: FestivalWrite): Promise<boolean> {
  const categoryIds = new Set((await listFestivalSettings(write, 'category')).map((category) => category.id));
  return (await listFestivalSettings(write, 'article')).some((article) => categoryIds.has(article.categoryId));
}

/** Fills an empty menu and returns what it stored. Throws 409 if the menu has articles. */
export async function applyTemplate(write: FestivalWrite, template: FestivalTemplate): Promise<Setting[]> {
  if (await hasVisibleArticles(write)) {
    throw new HttpError('editConflict', `the menu of festival ${write.festivalId} is not empty`);
  }
  const settings =
    template.type === 'copy'
      ? await copyFestival(write, template.sourceFestivalId)
      : await saveSettings(write, buildStarterMenu(write, template.language));
  // The articles of an archived category count too, because restoring it shows them again.
  checkArticleLimit((await summarizeTable(write, 'articles')).entryCount);
  return settings;
}
