import { z } from 'zod';
import { clubSettingSchema, editVersionSchema } from '../settings/settingBase';

export const chartSchema = z.enum(['42', '03', '04']);
export const accountKindSchema = z.enum([
  'cash',
  'cashTransit',
  'standardRevenue',
  'reducedRevenue',
  'exemptRevenue',
  'smallBusinessRevenue',
  'staffTips',
  'purchases',
  'otherIncome',
  'otherExpense',
  'cashSurplus',
  'cashShortage',
]);

/** Text, because a leading zero counts. Blank text becomes `null`. */
export const accountNumberSchema = z
  .string()
  .nullable()
  .overwrite((text) => text?.replace(/[\s.]/g, '') || null)
  .refine((text) => text === null || /^\d{4,8}$/.test(text), { params: { reason: 'invalidAccount' } });

/** Its `id` is that of the club. */
export const datevSettingsSchema = clubSettingSchema.extend({
  type: z.literal('datevSettings'),
  adviserNumber: z.int().min(1001).max(9_999_999),
  clientNumber: z.int().min(1).max(99_999),
  chart: chartSchema,
  fiscalYearStartMonth: z.int().min(1).max(12),
  /** The revenue accounts calculate VAT themselves. Otherwise each booking gets a tax key. */
  hasAutomaticAccounts: z.boolean(),
  accounts: z.record(accountKindSchema, accountNumberSchema),
});

export type Chart = z.infer<typeof chartSchema>;
export type AccountKind = z.infer<typeof accountKindSchema>;
export type DatevSettings = z.infer<typeof datevSettingsSchema>;
type Accounts = DatevSettings['accounts'];

const MIN_ACCOUNT_LENGTH = 4;

export function getAccountLength(accounts: Accounts): number {
  return accountKindSchema.options.map((kind) => accounts[kind]).find(Boolean)?.length ?? MIN_ACCOUNT_LENGTH;
}

export const datevRequestSchema = datevSettingsSchema
  .pick({
    adviserNumber: true,
    clientNumber: true,
    chart: true,
    fiscalYearStartMonth: true,
    hasAutomaticAccounts: true,
    accounts: true,
  })
  .extend(editVersionSchema.shape)
  .superRefine(({ accounts }, context) => {
    // DATEV reads a longer number as the account of a customer or supplier.
    const length = getAccountLength(accounts);
    for (const [kind, account] of Object.entries(accounts)) {
      if (account === null || account.length === length) continue;
      context.addIssue({ code: 'custom', path: ['accounts', kind], params: { reason: 'accountLength', length } });
    }
  });

export type DatevRequest = z.infer<typeof datevRequestSchema>;

/** Exempt revenue and purchases depend on the case, so the tax adviser names their accounts. */
export const DEFAULT_ACCOUNTS: Record<AccountKind, Record<Chart, string> | null> = {
  cash: { '42': '16000', '03': '1000', '04': '1600' },
  cashTransit: { '42': '13720', '03': '1360', '04': '1460' },
  standardRevenue: { '42': '44000', '03': '8400', '04': '4400' },
  reducedRevenue: { '42': '43000', '03': '8300', '04': '4300' },
  exemptRevenue: null,
  smallBusinessRevenue: { '42': '41850', '03': '8195', '04': '4185' },
  staffTips: { '42': '13700', '03': '1590', '04': '1370' },
  purchases: null,
  otherIncome: { '42': '48300', '03': '2700', '04': '4830' },
  otherExpense: { '42': '63000', '03': '4900', '04': '6300' },
  cashSurplus: { '42': '48300', '03': '2700', '04': '4830' },
  cashShortage: { '42': '63000', '03': '4900', '04': '6300' },
};

export function listMissingAccounts(usedAccounts: AccountKind[], { accounts }: DatevSettings): AccountKind[] {
  return usedAccounts.filter((kind) => accounts[kind] === null);
}
