import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { StubLanguage } from '@/lib/model/records';

export interface Settings {
  warningsOn: boolean;
  theme: 'system' | 'dark' | 'light';
  tabWidth: 2 | 3 | 4;
  defaultLanguage: StubLanguage;
  colouringOn: boolean;
}

const DEFAULTS: Settings = {
  warningsOn: true,
  theme: 'system',
  tabWidth: 2,
  defaultLanguage: 'gdscript',
  colouringOn: true,
};

export const useSettings = create<Settings>()(
  persist(() => DEFAULTS, {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
