import { hasPermission, type Permission, type Role } from '../accounts/permissions';
import { SETTING_TYPES, type Setting, type SettingType } from '../settings/setting';

export interface Viewer {
  userId: string;
  roles: Role[];
}

/** Who receives each setting type in a pull: holders of a permission, the setting's own user, or no device. */
const AUDIENCE_BY_TYPE: Record<SettingType, Permission | 'owner' | 'none'> = {
  club: 'viewFestival',
  user: 'viewFestival',
  credential: 'none',
  roleGrant: 'owner',
  tokenRevocation: 'none',
  invitation: 'none',
  entitlement: 'viewFestival',
  festival: 'viewFestival',
  category: 'viewFestival',
  cluster: 'viewFestival',
  article: 'viewFestival',
  soldOutFlag: 'viewFestival',
  menuOrder: 'viewFestival',
  servingFilter: 'owner',
  promotion: 'takeCash',
  ingredient: 'viewFestival',
  costSnapshot: 'viewFestival',
  recipe: 'viewFestival',
  declaration: 'viewFestival',
  printer: 'viewFestival',
  expense: 'administer',
  fiscalConnection: 'administer',
  fiscalModule: 'none',
  fiscalOutage: 'none',
  outageCause: 'none',
  datevSettings: 'administer',
  nodePairing: 'none',
};

export const DEVICE_SETTING_TYPES: SettingType[] = SETTING_TYPES.filter((type) => AUDIENCE_BY_TYPE[type] !== 'none');

export function isSettingVisible(setting: Setting, viewer: Viewer): boolean {
  const audience = AUDIENCE_BY_TYPE[setting.type];
  if (audience === 'none') return false;
  if (audience === 'owner') return 'userId' in setting && setting.userId === viewer.userId;
  return hasPermission(viewer.roles, audience);
}
