import type { SessionTokens } from '../api/generated/schema';
import type { SecureStorage } from '../device/device-adapters.types';

const TOKENS_KEY = 'sessionTokens';
const PENDING_SIGN_OUTS_KEY = 'pendingSignOuts';
// Access tokens last 15 minutes.
const REFRESH_AGE_MS = 12 * 60_000;
const REQUEST_TIMEOUT_MS = 15_000;
const UNAUTHORIZED_STATUS = 401;

type StoredTokens = SessionTokens & { receivedAt: number };
type Headers = Record<string, string>;

interface TokenManagerOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  onRevoked: () => void;
}

/** The only holder of the session's tokens. Nothing but the server's refusal of a refresh ends a session. */
export class TokenManager {
  private tokens: StoredTokens | null = null;
  private pendingRefresh: Promise<boolean> | null = null;

  constructor(private readonly options: TokenManagerOptions) {}

  get accessToken(): string | undefined {
    return this.tokens?.accessToken;
  }

  /** Reads the stored session, and resolves to its user ID. */
  async load(): Promise<string | null> {
    this.tokens = await this.readJson<StoredTokens>(TOKENS_KEY);
    return this.tokens?.userId ?? null;
  }

  async save(tokens: SessionTokens): Promise<void> {
    this.tokens = { ...tokens, receivedAt: Date.now() };
    await this.options.secureStorage.setItem(TOKENS_KEY, JSON.stringify(this.tokens));
  }

  async clear(): Promise<void> {
    this.tokens = null;
    await this.options.secureStorage.removeItem(TOKENS_KEY);
  }

  getHeaders(): Headers {
    return this.tokens ? { Authorization: `Bearer ${this.tokens.accessToken}` } : {};
  }

  async getFreshHeaders(): Promise<Headers> {
    if (this.tokens && Date.now() - this.tokens.receivedAt > REFRESH_AGE_MS) await this.refresh();
    return this.getHeaders();
  }

  /** Sends a request with the access token, and once more after a refresh if the server refuses the token. */
  async sendAuthorized<Result>(
    sendRequest: (headers: Headers) => Result | PromiseLike<Result>,
    getStatus: (result: Result) => number | undefined,
  ): Promise<Result> {
    const userId = this.tokens?.userId;
    const result = await sendRequest(await this.getFreshHeaders());
    const canRetry = getStatus(result) === UNAUTHORIZED_STATUS && this.tokens?.userId === userId;
    return canRetry && (await this.refresh()) ? sendRequest(this.getHeaders()) : result;
  }

  /** Resolves to whether new tokens arrived. Concurrent callers share one request. */
  refresh(): Promise<boolean> {
    this.pendingRefresh ??= this.requestNewTokens()
      .catch(() => false)
      .finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  /** Forgets the session at once, and keeps its refresh token until the server confirms the sign-out. */
  async signOut(): Promise<void> {
    if (this.tokens) {
      await this.writePendingSignOuts([...(await this.readPendingSignOuts()), this.tokens.refreshToken]);
    }
    await this.clear();
    void this.sendPendingSignOuts();
  }

  async sendPendingSignOuts(): Promise<void> {
    for (const refreshToken of await this.readPendingSignOuts()) {
      const response = await this.postRefreshToken('/auth/sign-out', refreshToken).catch(() => null);
      if (response?.ok || response?.status === UNAUTHORIZED_STATUS) {
        await this.writePendingSignOuts((await this.readPendingSignOuts()).filter((token) => token !== refreshToken));
      }
    }
  }

  private async requestNewTokens(): Promise<boolean> {
    const currentTokens = this.tokens;
    if (!currentTokens) return false;

    const response = await this.postRefreshToken('/auth/refresh', currentTokens.refreshToken);
    const newTokens: SessionTokens | null = response.ok ? await response.json() : null;
    // The user may have signed out while the request was running.
    if (this.tokens !== currentTokens) return false;

    if (newTokens) await this.save(newTokens);
    if (response.status === UNAUTHORIZED_STATUS) {
      await this.clear();
      this.options.onRevoked();
    }
    return newTokens !== null;
  }

  private postRefreshToken(path: string, refreshToken: string): Promise<Response> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    return fetch(`${this.options.apiUrl}${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken }),
      signal: controller.signal,
    }).finally(() => clearTimeout(timeout));
  }

  private async readPendingSignOuts(): Promise<string[]> {
    return (await this.readJson<string[]>(PENDING_SIGN_OUTS_KEY)) ?? [];
  }

  private writePendingSignOuts(refreshTokens: string[]): Promise<void> {
    return this.options.secureStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens));
  }

  private async readJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.options.secureStorage.getItem(key)) ?? 'null');
  }
}
