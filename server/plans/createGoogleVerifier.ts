import type { PurchaseProof } from '@wimpel/domain/plans/entitlement';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import type { PurchaseVerifier } from './PurchaseVerifier';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 8000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const STATE_BY_CODE = { 0: 'purchased', 1: 'revoked', 2: 'pending' } as const;
const TEST_PURCHASE_TYPE = 0;
const CONSUMED_STATE = 1;

const productPurchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  purchaseTimeMillis: z.coerce.number(),
  productId: z.string().optional(),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export interface GoogleOptions {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  /** Carries the requests for access tokens too. */
  fetchImplementation: typeof fetch;
}

export function createGoogleVerifier(options: GoogleOptions): PurchaseVerifier {
  const purchasesUrl = `${API_URL}/${options.packageName}/purchases`;
  const client = new JWT({
    email: options.clientEmail,
    key: options.privateKey,
    scopes: [SCOPE],
    transporterOptions: { fetchImplementation: options.fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
  });

  function getPurchaseUrl({ plan, token }: PurchaseProof): string {
    return `${purchasesUrl}/products/${plan}/tokens/${encodeURIComponent(token)}`;
  }

  async function fetchPurchase(proof: PurchaseProof): Promise<z.infer<typeof productPurchaseSchema>> {
    const validateStatus = (status: number): boolean => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status);
    const { status, data } = await client
      .request({ url: getPurchaseUrl(proof), validateStatus })
      .catch((error: unknown) => {
        throw new HttpError('storeUnavailable', `Google Play request failed: ${String(error)}`);
      });
    if (status !== 200) throw new HttpError('purchaseInvalid', `Google Play answered ${status} for token`);
    return productPurchaseSchema.parse(data);
  }

  return {
    async verifyPurchase(proof) {
      const purchase = await fetchPurchase(proof);
      return {
        transactionId: proof.token,
        productId: purchase.productId ?? proof.plan,
        clubId: purchase.obfuscatedExternalAccountId ?? null,
        purchasedAtMs: purchase.purchaseTimeMillis,
        state: STATE_BY_CODE[purchase.purchaseState],
        isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
      };
    },
    async consumePurchase(proof) {
      const { consumptionState, purchaseState } = await fetchPurchase(proof);
      if (consumptionState === CONSUMED_STATE || STATE_BY_CODE[purchaseState] !== 'purchased') return;
      await client.request({ method: 'POST', url: `${getPurchaseUrl(proof)}:consume` });
    },
    async listRefunds() {
      const purchaseTokens: string[] = [];
      let pageToken: string | undefined;
      do {
        const params = pageToken ? { token: pageToken } : {};
        const { data } = await client.request({ url: `${purchasesUrl}/voidedpurchases`, params });
        const page = voidedPageSchema.parse(data);
        purchaseTokens.push(...page.voidedPurchases.map(({ purchaseToken }) => purchaseToken));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
      return purchaseTokens;
    },
  };
}
