import {
  festivalDetailsSchema,
  type EditFestivalRequest,
  type Festival,
  type ModuleRequest,
} from '@wimpel/domain/festivals/festival';
import { getModulesDisabledAt } from '@wimpel/domain/festivals/modules';
import { getFiscalMode, type FiscalMode } from '@wimpel/domain/fiscal/fiscalMode';
import { getNextUpdatedAt } from '@wimpel/domain/settings/settingVersion';
import { isEqual } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { getSetting } from '../settings/settingQueries';
import { mergeVersionedSettings } from '../settings/writeSettings';

/** Stores `changes` as a new version of `current`, and records which modules that version switches. */
export async function updateFestival(
  write: FestivalWrite,
  current: Festival,
  changes: Partial<Festival>,
): Promise<Festival> {
  const { clock, node } = write.context;
  const next = { ...current, ...changes, updatedAt: getNextUpdatedAt(clock.now(), current), nodeId: node.id };
  const festival = { ...next, modulesDisabledAt: getModulesDisabledAt(current, next) };
  if (next.modules.fiscal !== current.modules.fiscal) {
    festival.fiscalSwitchedAt = [...current.fiscalSwitchedAt, next.updatedAt];
  }
  await mergeVersionedSettings(write, [festival]);
  return festival;
}

/** Throws 409 if the stored details are neither `expectedDetails` nor already `details`. */
export async function editFestival(
  write: FestivalWrite,
  { details, expectedDetails }: EditFestivalRequest,
): Promise<Festival> {
  const festival = await getSetting(write, 'festival', write.festivalId);
  const storedDetails = festivalDetailsSchema.parse(festival);
  if (isEqual(storedDetails, details)) return festival;
  if (!isEqual(storedDetails, expectedDetails)) {
    throw new HttpError('editConflict', `expectedDetails differ from the stored details of festival ${festival.id}`);
  }
  return updateFestival(write, festival, details);
}

export async function switchModule(write: FestivalWrite, { module, isEnabled }: ModuleRequest): Promise<Festival> {
  const festival = await getSetting(write, 'festival', write.festivalId);
  if (festival.modules[module] === isEnabled) return festival;
  if (module === 'fiscal' && getFiscalMode(festival) === 'mandatory') {
    throw new HttpError('fiscalMandatory', `the fiscal module is mandatory for festival ${festival.id}`);
  }
  return updateFestival(write, festival, { modules: { ...festival.modules, [module]: isEnabled } });
}

export async function setFiscalMode(write: FestivalWrite, mode: FiscalMode): Promise<Festival> {
  const festival = await getSetting(write, 'festival', write.festivalId);
  return updateFestival(write, festival, {
    modules: { ...festival.modules, fiscal: mode !== 'off' },
    isFiscalMandatory: mode === 'mandatory',
    isFiscalOffConfirmed: mode === 'off',
  });
}
