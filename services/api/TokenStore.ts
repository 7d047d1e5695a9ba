import type { TokenPair } from '@wimpel/domain/accounts/authSchemas';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { SecureStorage } from '@/types/adapters';
import { ApiError } from './errors';

const TOKENS_KEY = 'tokens';

export class TokenStore {
  private cachedTokens: TokenPair | null = null;
  private isReplacing = false;

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Throws `unauthorized` if none are stored. A read error is passed on as it is, so it never signs the user out. */
  async getTokens(): Promise<TokenPair> {
    this.cachedTokens ??= await readJson<TokenPair>(this.secureStorage, TOKENS_KEY);
    if (!this.cachedTokens) throw new ApiError({ code: 'unauthorized', message: 'no tokens are stored' });
    return this.cachedTokens;
  }

  async saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    this.cachedTokens = { accessToken, refreshToken };
    await writeJson(this.secureStorage, TOKENS_KEY, this.cachedTokens);
  }

  /** Runs a request that revokes the stored tokens and returns new ones. Meanwhile a 401 signs nobody out. */
  async replaceTokens(requestTokens: () => Promise<TokenPair>): Promise<void> {
    this.isReplacing = true;
    try {
      await this.saveTokens(await requestTokens());
    } finally {
      this.isReplacing = false;
    }
  }

  async clearTokens(): Promise<void> {
    await this.secureStorage.removeItem(TOKENS_KEY);
    this.cachedTokens = null;
  }

  /** Returns whether `tokens` belong to the current sign-in. */
  isCurrent(tokens: TokenPair | null): boolean {
    return !this.isReplacing && tokens?.refreshToken === this.cachedTokens?.refreshToken;
  }
}
