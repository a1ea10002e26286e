import { createStore, type StoreApi } from 'zustand/vanilla';
import { settingsSchema, type Settings } from '../../domain/records/settings';
import type { SystemServices } from '../SystemServices';

const STORAGE_KEY = 'branchline.settings';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export class SettingsStore {
  readonly state: StoreApi<Settings> = createStore(() => settingsSchema.parse({}));

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly system: SystemServices,
  ) {}

  /** Reads the stored settings. If they are unreadable, the defaults stay in effect. */
  async load(): Promise<void> {
    try {
      const json = await this.storage.getItem(STORAGE_KEY);
      if (json !== null) this.state.setState(settingsSchema.parse(JSON.parse(json)));
    } catch (error) {
      this.system.logError(`Reading ${STORAGE_KEY} failed`, error);
    }
  }

  /** Applies `fields` at once, and rejects if they cannot be stored. */
  async update(fields: Partial<Settings>): Promise<void> {
    this.state.setState(fields);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.state.getState()));
  }
}
