import {create} from 'zustand';

/** How the first message in a chat's queue is getting on. */
interface Delivery {
  /** The last try got no answer, and another will follow. */
  stalled?: boolean;
  /** The photo being uploaded, with its progress from 0 to 1. */
  upload?: {photoId: string; progress: number};
}

/** By conversation. */
export const useDeliveries = create<Partial<Record<string, Delivery>>>(
  () => ({}),
);

export const patchDelivery = (id: string, changes: Delivery): void =>
  useDeliveries.setState(all => ({[id]: {...all[id], ...changes}}));
