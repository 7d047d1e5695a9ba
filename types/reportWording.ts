import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { TFunction } from 'i18next';

/** What the builders of report tables and charts need to label their figures. */
export interface ReportWording {
  t: TFunction;
  language: Language;
  getUserName: (userId: string | null) => string;
}
