import type { Club } from '@wimpel/domain/accounts/accountSettings';
import type { Festival } from '@wimpel/domain/festivals/festival';
import type { SettingsIndex } from '@wimpel/domain/settings/settingsIndex';

function getOnlySetting<Value>(settingsById: Record<string, Value>, type: string): Value {
  const [setting] = Object.values(settingsById);
  if (!setting) throw new Error(`settings contain no ${type} before the first pull`);
  return setting;
}

export function hasFestivalAndClub({ festival, club }: SettingsIndex): boolean {
  return Object.keys(festival).length > 0 && Object.keys(club).length > 0;
}

/** A device's settings hold exactly one festival. */
export function getFestival(settings: SettingsIndex): Festival {
  return getOnlySetting(settings.festival, 'festival');
}

export function getClub(settings: SettingsIndex): Club {
  return getOnlySetting(settings.club, 'club');
}
