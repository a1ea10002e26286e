import type { TokenStorage } from '../../src/services/dropbox/DropboxAccount';

export class MemoryTokenStorage implements TokenStorage {
  readonly values = new Map<string, string>();

  async getItemAsync(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItemAsync(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}"; expo-secure-store rejects it`);
    this.values.set(key, value);
  }

  async deleteItemAsync(key: string) {
    this.values.delete(key);
  }
}
