import { z } from 'zod';
import {
  clubSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  userSchema,
} from '../accounts/accountSettings';
import { festivalSchema } from '../festivals/festival';
import { articleSchema, categorySchema, clusterSchema, menuOrderSchema, soldOutFlagSchema } from '../menu/menuSettings';
import { servingFilterSchema } from '../serving/servingFilter';
import { invitationSchema } from '../team/invitation';
import { promotionSchema } from '../vouchers/promotion';

export const settingSchema = z.discriminatedUnion('type', [
  clubSchema,
  userSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  invitationSchema,
  festivalSchema,
  categorySchema,
  clusterSchema,
  articleSchema,
  soldOutFlagSchema,
  menuOrderSchema,
  servingFilterSchema,
  promotionSchema,
]);

export type Setting = z.infer<typeof settingSchema>;
export type SettingType = Setting['type'];
export type SettingOf<Type extends SettingType> = Extract<Setting, { type: Type }>;

export const SETTING_TYPES: SettingType[] = settingSchema.options.map((option) => option.shape.type.value);
