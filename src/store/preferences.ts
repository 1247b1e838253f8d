import type {Language} from '@hitoase/contract/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  tracking: 'unasked' | 'allowed' | 'declined';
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
