import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type ReadReceipt =
  | {type: 'chat'; id: string; seq: number}
  | {type: 'notification'; id: string}
  | {type: 'bell'; id?: never; until: string};

/** What the user has read and the server has yet to hear of. It outlasts a restart. */
export const useReadReceipts = create(
  persist<{receipts: ReadReceipt[]}>(() => ({receipts: []}), {
    name: 'read-receipts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** It replaces an earlier receipt for the same thing. */
export const queueReceipt = (receipt: ReadReceipt): void =>
  void useReadReceipts.setState(({receipts}) => ({
    receipts: [...receipts.filter(({id}) => id !== receipt.id), receipt],
  }));

export const dropReceipt = (receipt: ReadReceipt): void =>
  void useReadReceipts.setState(({receipts}) => ({
    receipts: receipts.filter(other => other !== receipt),
  }));
