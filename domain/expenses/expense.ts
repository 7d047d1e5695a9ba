import { z } from 'zod';
import { amountCentsSchema, dateSchema, nameSchema } from '../common/schemas';
import { editVersionSchema, festivalSettingSchema } from '../settings/settingBase';

/** A fixed list, so that festivals of different years can be compared. */
export const costGroupSchema = z.enum([
  'goods',
  'equipment',
  'entertainment',
  'fees',
  'utilities',
  'staff',
  'advertising',
  'other',
]);

export const expenseSchema = festivalSettingSchema.extend({
  type: z.literal('expense'),
  label: nameSchema,
  amountCents: amountCentsSchema.min(1),
  date: dateSchema,
  costGroup: costGroupSchema,
});

export const expenseRequestSchema = expenseSchema
  .pick({ label: true, amountCents: true, date: true, costGroup: true })
  .extend(editVersionSchema.shape);

export type CostGroup = z.infer<typeof costGroupSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseRequest = z.infer<typeof expenseRequestSchema>;
