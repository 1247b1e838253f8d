import type {Language} from '@hitoase/contract/languages';
import type {Region} from '@hitoase/contract/regions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  tracking: 'unasked' | 'allowed' | 'declined';
  /** The region filter; without one, all of Japan. */
  region?: Region;
}

/** Choices that belong to this phone and outlast a sign-out. */
export const usePreferences = create(
  persist<Preferences>(
    () => ({language: 'system', theme: 'system', tracking: 'unasked'}),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
