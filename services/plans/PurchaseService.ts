import type { Entitlement, Plan, PurchaseRequest, StoreName } from '@wimpel/domain/plans/entitlement';
import { isApiError } from '@/services/api/errors';
import type { ApiRequest } from '@/services/api/sendRequest';
import type { Client } from '@/services/Client';
import type { FestivalIdentity } from '@/services/sync/storageKeys';
import type { Entitlements, StorePrice, StorePurchase } from '@/types/entitlements';
import { PurchaseError } from './PurchaseError';

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' | 'cancelled' | 'unconfirmed' };

function isRefusal(error: unknown): boolean {
  return isApiError(
    error,
    'purchaseForeign',
    'purchaseInvalid',
    'purchasePending',
    'purchaseRevoked',
    'upgradeUnavailable',
  );
}

function throwStoreUnavailable(cause: unknown): never {
  throw new PurchaseError('storeUnavailable', 'the store did not answer', { cause });
}

/** Carries purchases from the phone's store to the cloud node. */
export class PurchaseService {
  constructor(
    private readonly client: Pick<Client, 'api' | 'nodes'>,
    private readonly entitlements: Entitlements,
    private readonly identity: FestivalIdentity,
  ) {}

  async loadPrices(): Promise<StorePrice[]> {
    await this.assertVerifiable();
    const prices = await this.entitlements.listPrices().catch(throwStoreUnavailable);
    if (!prices.some(({ productId }) => productId === 'festival_ticket')) {
      throw new PurchaseError('storeUnavailable', 'the store does not list festival_ticket');
    }
    return prices;
  }

  async purchasePlan(plan: Plan): Promise<PurchaseResult> {
    await this.assertVerifiable();
    const outcome = await this.entitlements.purchase(plan, this.identity.clubId).catch((cause: unknown) => {
      throw new PurchaseError('purchaseFailed', `the store did not sell ${plan}`, { cause });
    });
    if (outcome.status !== 'purchased') return outcome;
    try {
      return { status: 'purchased', entitlement: await this.submitPurchase(outcome.purchase) };
    } catch (error) {
      if (isRefusal(error)) throw error;
      // The user has paid. The store keeps the purchase for `completePurchases`.
      return { status: 'unconfirmed' };
    }
  }

  unlockFestival(entitlementId: string): Promise<Entitlement> {
    const path = `/festivals/${this.identity.festivalId}/unlock`;
    return this.requestCloud({ method: 'PUT', path, body: { entitlementId } });
  }

  async restorePurchases(): Promise<Entitlement[]> {
    return this.submitPurchases(await this.entitlements.restore().catch(throwStoreUnavailable));
  }

  /** Completes the purchases that were interrupted between the store and the cloud node. */
  async completePurchases(): Promise<Entitlement[]> {
    return this.submitPurchases(await this.entitlements.listUnfinished());
  }

  /** Skips refused purchases, because one store account may have bought for several clubs. */
  private async submitPurchases(purchases: StorePurchase[]): Promise<Entitlement[]> {
    const granted: Entitlement[] = [];
    for (const purchase of purchases) {
      try {
        granted.push(await this.submitPurchase(purchase));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (isApiError(error, 'purchaseRevoked')) await this.entitlements.finishPurchase(purchase.id);
      }
    }
    return granted;
  }

  /** Finishes last, so that the store keeps the purchase until the cloud node has stored it. */
  private async submitPurchase({ id, productId, token }: StorePurchase): Promise<Entitlement> {
    const { store } = this.entitlements;
    const body: PurchaseRequest = { store, plan: productId, token, festivalId: this.identity.festivalId };
    const entitlement = await this.requestCloud<Entitlement>({ method: 'POST', path: '/purchases', body });
    await this.entitlements.finishPurchase(id);
    return entitlement;
  }

  /** Nobody should pay while the cloud node cannot verify the purchase. */
  private async assertVerifiable(): Promise<void> {
    const { store } = this.entitlements;
    const stores = await this.requestCloud<StoreName[]>({ method: 'GET', path: '/stores' });
    if (!stores.includes(store)) throw new PurchaseError('storeUnavailable', `the cloud node cannot verify ${store}`);
  }

  /** The cloud would refuse the token of an unpaired node, which ends the session. */
  private async requestCloud<Body>(request: ApiRequest): Promise<Body> {
    const { knownNodes } = this.client.nodes;
    if (knownNodes.length > 0 && knownNodes.every((node) => node.kind === 'onSite')) {
      throw new PurchaseError('pairingRequired', 'the club has no cloud node');
    }
    return this.client.api.requestCloud(request);
  }
}
