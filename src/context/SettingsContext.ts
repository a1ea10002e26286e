import { createContext } from 'react';
import type { SettingsStore } from '../services/storage/SettingsStore';

export const SettingsContext = createContext<SettingsStore | null>(null);
