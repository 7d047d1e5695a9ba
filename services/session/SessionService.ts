import type { Account, TokenPair } from '@wimpel/domain/accounts/authSchemas';
import type { ApiClient } from '@/services/api/ApiClient';
import { fetchAccount } from '@/services/api/authApi';
import type { TokenStore } from '@/services/api/TokenStore';
import { ChangeNotifier } from '@/services/ChangeNotifier';
import { readJson, writeJson } from '@/services/storage/jsonStorage';
import type { KeyValueStorage } from '@/types/adapters';
import type { Session } from '@/types/session';

const SESSION_KEY = 'session';
const SIGNED_OUT: Session = { account: null, festivalId: null, wasRevoked: false };

/** Who is signed in and at which festival. It is stored, so the app starts without a server. */
export class SessionService extends ChangeNotifier {
  current: Session = SIGNED_OUT;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tokenStore: TokenStore,
    private readonly api: ApiClient,
  ) {
    super();
  }

  async load(): Promise<void> {
    this.current = (await readJson<Session>(this.storage, SESSION_KEY)) ?? SIGNED_OUT;
  }

  async start(tokens: TokenPair, festivalId: string | null = null): Promise<void> {
    await this.tokenStore.saveTokens(tokens);
    await this.save({ account: await fetchAccount(this.api), festivalId, wasRevoked: false });
  }

  /** Queued operations stay on the device. The next member who signs in uploads them. */
  async end({ wasRevoked }: Pick<Session, 'wasRevoked'>): Promise<void> {
    if (!this.current.account) return;
    await this.storage.removeItem(SESSION_KEY);
    this.current = { ...SIGNED_OUT, wasRevoked };
    this.notifyListeners();
    await this.tokenStore.clearTokens();
  }

  selectFestival(festivalId: string | null): Promise<void> {
    return this.save({ ...this.current, festivalId });
  }

  async refreshAccount(): Promise<Account> {
    const account = await fetchAccount(this.api);
    if (account.userId === this.current.account?.userId) await this.save({ ...this.current, account });
    return account;
  }

  private async save(session: Session): Promise<void> {
    await writeJson(this.storage, SESSION_KEY, session);
    this.current = session;
    this.notifyListeners();
  }
}
