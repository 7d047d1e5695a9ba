import type { ModuleInfo } from '@wimpel/domain/fiscal/fiscalSettings';
import { v5 as createNameBasedUuid } from 'uuid';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { findSetting } from '../settings/settingQueries';
import { saveSetting } from '../settings/writeSettings';

/** Stores the module's certificate unless the festival has it. */
export async function saveModule(write: FestivalWrite, { tseSerial, certificate }: ModuleInfo): Promise<void> {
  const { festivalId } = write;
  const id = createNameBasedUuid(tseSerial, festivalId);
  if (await findSetting(write, 'fiscalModule', id)) return;
  await saveSetting(write, { type: 'fiscalModule', id, festivalId, isArchived: false, tseSerial, certificate });
}
