import type {Language} from '@hitoase/contract/languages';
import type {Region} from '@hitoase/contract/regions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** What each person chooses for themselves. */
interface PersonalChoices {
  tracking: 'unasked' | 'allowed' | 'declined';
  /** The region filter; without one, all of Japan. */
  region?: Region;
}

interface Preferences extends PersonalChoices {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  /** The choices of those who have signed out, by user id. */
  setAside: Partial<Record<string, PersonalChoices>>;
  /** Whose sign-in the server ended. What they had not sent waits for them. */
  lapsedUserId?: string;
}

const noChoices: PersonalChoices = {tracking: 'unasked', region: undefined};

/** The phone's language and theme, and the choices of whoever is signed in. */
export const usePreferences = create(
  persist<Preferences>(
    () => ({language: 'system', theme: 'system', setAside: {}, ...noChoices}),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** Clears the personal choices, and keeps them for their owner if one is named. */
export const setChoicesAside = (userId?: string): void =>
  void usePreferences.setState(({tracking, region, setAside}) => ({
    ...noChoices,
    setAside: userId ? {...setAside, [userId]: {tracking, region}} : setAside,
  }));

export const discardChoices = (userId: string): void =>
  void usePreferences.setState(({setAside}) => ({
    setAside: {...setAside, [userId]: undefined},
  }));

export const restoreChoices = (userId: string): void =>
  void usePreferences.setState(({setAside}) => ({
    ...noChoices,
    ...setAside[userId],
    setAside: {...setAside, [userId]: undefined},
  }));
