import type { SyncAccount } from '../../src/services/sync/SyncProvider';

export class FakeSyncAccount implements SyncAccount {
  /** The result of the next sign-in. `null` declines it. */
  nextAccountId: string | null = 'account-1';
  hasTokens = false;

  async signIn() {
    if (this.nextAccountId !== null) this.hasTokens = true;
    return this.nextAccountId;
  }

  async revokeTokens() {}

  async deleteTokens() {
    this.hasTokens = false;
  }
}
