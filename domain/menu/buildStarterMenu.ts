import { v5 as createNameBasedUuid } from 'uuid';
import type { Language } from '../accounts/authSchemas';
import type { SettingVersion } from '../settings/settingVersion';
import { VAT_RATE_BY_CLASS, type Article, type Category } from './menuSettings';
import { STARTER_MENU } from './starterMenu';
import { suggestIcon } from './suggestIcon';

type CategoryDraft = Omit<Category, keyof SettingVersion>;
type ArticleDraft = Omit<Article, keyof SettingVersion>;

/** An article gets the same `originId` at every festival of the club, in either language. */
export function buildStarterMenu(
  { clubId, festivalId }: { clubId: string; festivalId: string },
  language: Language,
): (CategoryDraft | ArticleDraft)[] {
  return STARTER_MENU.flatMap((source, categoryIndex) => {
    const category: CategoryDraft = {
      type: 'category',
      id: createNameBasedUuid(`category/${source.en}`, festivalId),
      festivalId,
      isArchived: false,
      name: source[language],
      color: source.color,
      notePresets: source.notePresets[language],
      sort: categoryIndex,
    };
    const articles = source.articles.map((article, index): ArticleDraft => ({
      type: 'article',
      id: createNameBasedUuid(`article/${article.en}`, festivalId),
      originId: createNameBasedUuid(`article/${article.en}`, clubId),
      festivalId,
      isArchived: false,
      categoryId: category.id,
      clusterId: null,
      name: article[language],
      variant: article.volumeLitres ? `${article.volumeLitres.toLocaleString(language)} l` : null,
      priceCents: article.priceCents,
      depositCents: 0,
      vatRate: VAT_RATE_BY_CLASS[article.vatClass],
      takeAwayVatRate: VAT_RATE_BY_CLASS[article.vatClass],
      icon: suggestIcon(article.de, article.vatClass),
      active: true,
      sort: index,
    }));
    return [category, ...articles];
  });
}
