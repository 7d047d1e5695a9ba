import { z } from 'zod';
import {
  clubSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  userSchema,
} from '../accounts/accountSettings';
import { festivalSchema } from '../festivals/festival';
import { articleSchema, categorySchema, clusterSchema, soldOutFlagSchema } from '../menu/menuSettings';
import { nodePairingSchema } from '../nodes/pairing';
import { servingFilterSchema } from '../serving/servingFilter';

export const settingSchema = z.discriminatedUnion('type', [
  clubSchema,
  userSchema,
  credentialSchema,
  roleGrantSchema,
  tokenRevocationSchema,
  festivalSchema,
  categorySchema,
  clusterSchema,
  articleSchema,
  soldOutFlagSchema,
  servingFilterSchema,
  nodePairingSchema,
]);

export type Setting = z.infer<typeof settingSchema>;
export type SettingType = Setting['type'];
export type SettingOf<Type extends SettingType> = Extract<Setting, { type: Type }>;

export const SETTING_TYPES: SettingType[] = settingSchema.options.map((option) => option.shape.type.value);
