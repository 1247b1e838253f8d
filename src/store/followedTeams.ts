import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** The entrant that the user picked as "my team", by tournament. */
export const useFollowedTeams = create(
  persist<Record<string, string | undefined>>(() => ({}), {
    name: 'followed-teams',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
