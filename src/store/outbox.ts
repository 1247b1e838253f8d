import type {Message} from '@hitoase/contract/chat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** A message that the server has not acknowledged. */
export interface Unsent extends Pick<
  Message,
  'conversationId' | 'clientId' | 'text' | 'image' | 'createdAt'
> {
  failed: boolean;
}

interface Outbox {
  /** By conversation. */
  drafts: Partial<Record<string, string>>;
  unsent: Unsent[];
}

/** What the user has written and not yet sent. It outlasts a restart. */
export const useOutbox = create(
  persist<Outbox>(() => ({drafts: {}, unsent: []}), {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
    // Whatever is read back was cut off on its way.
    partialize: ({drafts, unsent}) => ({
      drafts,
      unsent: unsent.map(message => ({...message, failed: true})),
    }),
  }),
);

export const keepDraft = (conversationId: string, text: string): void =>
  void useOutbox.setState(({drafts}) => ({
    drafts: {...drafts, [conversationId]: text || undefined},
  }));

/** Adds the message, or replaces it where it stands. */
export const keepUnsent = (message: Unsent): void =>
  void useOutbox.setState(({unsent}) => ({
    unsent: [
      ...new Map([...unsent, message].map(one => [one.clientId, one])).values(),
    ],
  }));

export const dropUnsent = (matches: (message: Unsent) => boolean): void =>
  void useOutbox.setState(({unsent}) => ({
    unsent: unsent.filter(message => !matches(message)),
  }));
