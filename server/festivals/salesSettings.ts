import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { ClubPlans } from '@wimpel/domain/plans/freeTier';
import type { Printer } from '@wimpel/domain/printing/printer';
import type { FestivalScope } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { listEntitlements } from '../plans/planQueries';
import { cacheBySettingsRevision } from '../settings/cacheBySettingsRevision';
import { findSetting, listFestivalSettings } from '../settings/settingQueries';

/** The settings that every push, pull and guest request needs. */
export interface SalesSettings {
  club: Club;
  festival: Festival;
  plans: ClubPlans;
  printers: Printer[];
}

async function loadSalesSettings(scope: FestivalScope): Promise<SalesSettings | undefined> {
  const festival = await findSetting(scope, 'festival', scope.festivalId);
  const club = await findSetting(scope, 'club', scope.clubId);
  if (!festival || !club) return undefined;
  const plans = { timeZone: club.timeZone, entitlements: await listEntitlements(scope) };
  return { club, festival, plans, printers: await listFestivalSettings(scope, 'printer') };
}

export const findSalesSettings = cacheBySettingsRevision(loadSalesSettings);

/** Throws 404 if the festival is archived or not one of the club's. */
export async function getSalesSettings(scope: FestivalScope, settingsRevision: string): Promise<SalesSettings> {
  const settings = await findSalesSettings(scope, settingsRevision);
  if (!settings || settings.festival.isArchived) {
    throw new HttpError('notFound', `festivalId: festival ${scope.festivalId} does not exist`, 'festivalId');
  }
  return settings;
}
