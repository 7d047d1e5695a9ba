import { planSchema } from '@wimpel/domain/plans/entitlement';
import { Platform } from 'react-native';
import { storeBilling, type StoreBillingModule } from '@/modules/store-billing';
import type { Entitlements } from '@/types/entitlements';

function getBilling(): StoreBillingModule {
  if (!storeBilling) throw new Error('native module StoreBilling is not part of this build');
  return storeBilling;
}

export function createStoreEntitlements(): Entitlements {
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    listPrices: async () => getBilling().getProducts(planSchema.options),
    purchase: async (plan, clubId) => getBilling().purchaseProduct(plan, clubId),
    restore: async () => getBilling().listPurchases(true),
    listUnfinished: async () => storeBilling?.listPurchases(false) ?? [],
    finishPurchase: async (purchaseId) => getBilling().finishTransaction?.(purchaseId),
    subscribe(listener) {
      const subscription = storeBilling?.addListener('onPurchasesUpdated', listener);
      return () => subscription?.remove();
    },
  };
}
