import { getCopyId } from '@wimpel/domain/festivals/getCopyId';
import type { Setting, SettingOf, SettingType } from '@wimpel/domain/settings/setting';
import { memoize, pick } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { getSetting, listFestivalSettings } from '../settings/settingQueries';
import { saveSettings } from '../settings/writeSettings';
import { updateFestival } from './editFestival';

interface CopyContext {
  source: FestivalWrite;
  /** Returns the id that a source setting has in the copy. */
  mapId: (sourceId: string) => string;
  /** Returns whether an earlier rule copied the source setting. */
  isCopied: (sourceId: string) => boolean;
}

type CopyRule = (context: CopyContext) => Promise<Setting[]>;

/** `remap` returns the fields that differ in the copy, besides `id` and `festivalId`, or `null` to skip the setting. */
function defineCopyRule<Type extends SettingType>(
  type: Type,
  remap: (setting: SettingOf<Type>, context: CopyContext) => Partial<SettingOf<Type>> | null = () => ({}),
): CopyRule {
  return async (context) => {
    const settings = await listFestivalSettings(context.source, type);
    return settings.flatMap((setting) => {
      const fields = remap(setting, context);
      if (fields === null || setting.festivalId === null) return [];
      return [{ ...setting, ...fields, id: context.mapId(setting.id), festivalId: context.mapId(setting.festivalId) }];
    });
  };
}

/** The setting types that a copy includes, each after those that it refers to. */
const COPY_RULES: CopyRule[] = [
  defineCopyRule('category'),
  defineCopyRule('cluster', ({ categoryId }, { mapId, isCopied }) =>
    isCopied(categoryId) ? { categoryId: mapId(categoryId) } : null,
  ),
  defineCopyRule('article', ({ categoryId, clusterId }, { mapId, isCopied }) => {
    if (!isCopied(categoryId)) return null;
    return { categoryId: mapId(categoryId), clusterId: clusterId && isCopied(clusterId) ? mapId(clusterId) : null };
  }),
  defineCopyRule('recipe', ({ id }, { isCopied }) => (isCopied(id) ? {} : null)),
  defineCopyRule('declaration', ({ id }, { isCopied }) => (isCopied(id) ? {} : null)),
  defineCopyRule('printer', ({ categoryIds, paperOnlyCategoryIds }, { mapId, isCopied }) => ({
    categoryIds: categoryIds.filter(isCopied).map(mapId),
    paperOnlyCategoryIds: paperOnlyCategoryIds.filter(isCopied).map(mapId),
  })),
  defineCopyRule('menuOrder', ({ id, entryIds }, { mapId, isCopied }) =>
    isCopied(id) ? { entryIds: entryIds.filter(isCopied).map(mapId) } : null,
  ),
];

/** Listed one by one, because a festival's status or purchase must never pass to its copy. */
const COPIED_FESTIVAL_FIELDS = ['venueAddress', 'businessDayCutoffHour', 'modules', 'isFiscalMandatory'] as const;

/** Copies the unarchived menu and settings of another festival of the club, and returns what it stored. */
export async function copyFestival(write: FestivalWrite, sourceFestivalId: string): Promise<Setting[]> {
  const source = { ...write, festivalId: sourceFestivalId };
  const sourceFestival = await getSetting(source, 'festival', sourceFestivalId, 'sourceFestivalId');
  const target = await getSetting(write, 'festival', write.festivalId);
  const copies: Setting[] = [await updateFestival(write, target, pick(sourceFestival, COPIED_FESTIVAL_FIELDS))];
  const mapId = memoize((id: string) => getCopyId(id, sourceFestivalId, target.id));

  for (const buildCopies of COPY_RULES) {
    const copyIds = new Set(copies.map((copy) => copy.id));
    const drafts = await buildCopies({ source, mapId, isCopied: (id) => copyIds.has(mapId(id)) });
    copies.push(...(await saveSettings(write, drafts)));
  }
  return copies;
}
