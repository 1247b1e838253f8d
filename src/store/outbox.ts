import type {Message} from '@hitoase/contract/chat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {getDevice} from '../device/device';

/** A photo in the device's `photoStore`. */
export interface StoredPhoto {
  id: string;
  fileName: string;
}

/** A message that has not yet taken its place in its chat. */
export interface Unsent extends Pick<
  Message,
  'conversationId' | 'clientId' | 'text' | 'image' | 'createdAt'
> {
  /** Its `image` is set once this has been uploaded. */
  photo?: StoredPhoto;
  /** It was refused, and is out of the queue until the user tries again. */
  failed: boolean;
  /** Why it was refused, in words to show. */
  error?: string;
  /** It has waited so long that the user is asked whether it should still go. */
  overdue?: boolean;
  /** The server has it. It stays out of the queue, to give back its caption if the photo is rejected. */
  awaitsVerdict?: boolean;
}

interface Outbox {
  /** By conversation, as are `draftPhotos`. */
  drafts: Partial<Record<string, string>>;
  draftPhotos: Partial<Record<string, StoredPhoto[]>>;
  /** In the order in which they are to be sent. */
  unsent: Unsent[];
}

type Matcher = (message: Unsent) => boolean;

/** What the user has written and not yet sent. It outlasts a restart. */
export const useOutbox = create(
  persist<Outbox>(() => ({drafts: {}, draftPhotos: {}, unsent: []}), {
    name: 'outbox',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const photoIdsIn = ({draftPhotos, unsent}: Outbox): string[] =>
  [
    ...Object.values(draftPhotos).flat(),
    ...unsent.map(({photo}) => photo),
  ].flatMap(photo => photo?.id ?? []);

// A photo's file goes with its draft or message, also at a sign-out.
useOutbox.subscribe((outbox, before) => {
  const keptIds = photoIdsIn(outbox);
  photoIdsIn(before)
    .filter(id => !keptIds.includes(id))
    .forEach(id => getDevice().photoStore.remove(id));
});

export const keepDraft = (conversationId: string, text: string): void =>
  void useOutbox.setState(({drafts}) => ({
    drafts: {...drafts, [conversationId]: text || undefined},
  }));

export const changeDraftPhotos = (
  conversationId: string,
  change: (photos: StoredPhoto[]) => StoredPhoto[],
): void =>
  void useOutbox.setState(({draftPhotos}) => ({
    draftPhotos: {
      ...draftPhotos,
      [conversationId]: change(draftPhotos[conversationId] ?? []),
    },
  }));

/** Turns the draft into messages: one for each photo, with the text under the last. */
export const queueDraft = (conversationId: string, text: string | null): void =>
  void useOutbox.setState(({drafts, draftPhotos, unsent}) => {
    const photos = draftPhotos[conversationId] ?? [];
    const length = Math.max(photos.length, 1);
    const messages = Array.from({length}, (_, index) => ({
      conversationId,
      clientId: getDevice().createUuid().toLowerCase(),
      text: index === length - 1 ? text : null,
      photo: photos[index],
      image: null,
      createdAt: new Date(Date.now()).toISOString(),
      failed: false,
    }));
    return {
      drafts: {...drafts, [conversationId]: undefined},
      draftPhotos: {...draftPhotos, [conversationId]: undefined},
      unsent: [...unsent, ...messages],
    };
  });

export const isQueued: Matcher = ({failed, awaitsVerdict}) =>
  !failed && !awaitsVerdict;

export const patchUnsent = (matches: Matcher, changes: Partial<Unsent>): void =>
  void useOutbox.setState(({unsent}) => ({
    unsent: unsent.map(one => (matches(one) ? {...one, ...changes} : one)),
  }));

/** Puts these messages at the end of the queue, as if they had just been written. */
export const requeue = (matches: Matcher): void =>
  void useOutbox.setState(({unsent}) => ({
    unsent: [
      ...unsent.filter(message => !matches(message)),
      ...unsent.filter(matches).map(message => ({
        ...message,
        // Upload the photo again, since the server deletes one that is unused for a day.
        image: message.photo ? null : message.image,
        createdAt: new Date(Date.now()).toISOString(),
        failed: false,
        overdue: false,
      })),
    ],
  }));

export const dropUnsent = (matches: Matcher): void =>
  void useOutbox.setState(({unsent}) => ({
    unsent: unsent.filter(message => !matches(message)),
  }));

/**
 * Drops those that the server has, though their acknowledgement may never have
 * come. A photo that is being checked stays until its verdict is known.
 */
export function dropArrived(messages: Message[]): void {
  const arrived: Matcher = ({clientId, failed, overdue}) =>
    messages.some(
      stored =>
        stored.clientId === clientId && (stored.seq || failed || overdue),
    );
  if (useOutbox.getState().unsent.some(arrived)) {
    dropUnsent(arrived);
  }
}
