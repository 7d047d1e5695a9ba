import type { StoreName } from '@wimpel/domain/plans/entitlement';
import type { Generated } from 'kysely';

export interface PlanTables {
  storePurchases: {
    /** Also the id of the entitlement. */
    id: string;
    store: StoreName;
    transactionId: string;
    clubId: string | null;
    isSandbox: Generated<boolean>;
    isRefunded: Generated<boolean>;
  };
}
