import { settingSchema, type SettingOf, type SettingType } from '@wimpel/domain/settings/setting';
import { memoize, without } from 'es-toolkit';

export const TABLE_BY_SETTING_TYPE = {
  club: 'clubs',
  user: 'users',
  credential: 'credentials',
  roleGrant: 'roleGrants',
  tokenRevocation: 'tokenRevocations',
  invitation: 'invitations',
  entitlement: 'entitlements',
  festival: 'festivals',
  category: 'categories',
  cluster: 'clusters',
  article: 'articles',
  soldOutFlag: 'soldOutFlags',
  menuOrder: 'menuOrders',
  servingFilter: 'servingFilters',
  promotion: 'promotions',
  ingredient: 'ingredients',
  costSnapshot: 'costSnapshots',
  recipe: 'recipes',
  declaration: 'declarations',
  printer: 'printers',
  expense: 'expenses',
  fiscalConnection: 'fiscalConnections',
  fiscalModule: 'fiscalModules',
  fiscalOutage: 'fiscalOutages',
  outageCause: 'outageCauses',
  datevSettings: 'datevSettings',
  nodePairing: 'nodePairings',
} as const satisfies Record<SettingType, string>;

/** Each setting type has a table with one column per field. */
export type SettingTables = {
  [Type in SettingType as (typeof TABLE_BY_SETTING_TYPE)[Type]]: Omit<SettingOf<Type>, 'type'> & { clubId: string };
};

/** Returns the columns of a setting's table, except `clubId`. */
export const listSettingColumns = memoize((type: SettingType): string[] => {
  const schema = settingSchema.options.find((option) => option.shape.type.value === type);
  return without(Object.keys(schema?.shape ?? {}), 'type');
});
