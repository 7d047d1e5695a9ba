import { z } from 'zod';
import {
  clubSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  userSchema,
} from '../accounts/accountSettings';
import { declarationSchema } from '../allergens/declaration';
import { expenseSchema } from '../expenses/expense';
import { festivalSchema } from '../festivals/festival';
import { datevSettingsSchema } from '../fiscal/datevSettings';
import {
  fiscalConnectionSchema,
  fiscalModuleSchema,
  fiscalOutageSchema,
  outageCauseSchema,
} from '../fiscal/fiscalSettings';
import { articleSchema, categorySchema, clusterSchema, menuOrderSchema, soldOutFlagSchema } from '../menu/menuSettings';
import { nodePairingSchema } from '../nodes/pairing';
import { entitlementSchema } from '../plans/entitlement';
import { printerSchema } from '../printing/printer';
import { servingFilterSchema } from '../serving/servingFilter';
import { invitationSchema } from '../team/invitation';
import { promotionSchema } from '../vouchers/promotion';
import { costSnapshotSchema, ingredientSchema, recipeSchema } from '../stock/stockSettings';

export const settingSchema = z.discriminatedUnion('type', [
  clubSchema,
  userSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  invitationSchema,
  entitlementSchema,
  festivalSchema,
  categorySchema,
  clusterSchema,
  articleSchema,
  soldOutFlagSchema,
  menuOrderSchema,
  servingFilterSchema,
  promotionSchema,
  ingredientSchema,
  costSnapshotSchema,
  recipeSchema,
  declarationSchema,
  printerSchema,
  expenseSchema,
  fiscalConnectionSchema,
  fiscalModuleSchema,
  fiscalOutageSchema,
  outageCauseSchema,
  datevSettingsSchema,
  nodePairingSchema,
]);

export type Setting = z.infer<typeof settingSchema>;
export type SettingType = Setting['type'];
export type SettingOf<Type extends SettingType> = Extract<Setting, { type: Type }>;

export const SETTING_TYPES: SettingType[] = settingSchema.options.map((option) => option.shape.type.value);
