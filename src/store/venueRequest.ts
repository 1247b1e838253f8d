import type {Place} from '@hitoase/contract/venues';
import {create} from 'zustand';

interface VenueRequest {
  /** What the form holds already. */
  current?: Place;
  /** Fills the form. */
  answer?: (place: Place) => void;
  /** The form's screen. */
  from?: {name: string; params?: object};
}

/** Connects the venue picker's screens to the form that opened them. */
export const useVenueRequest = create<VenueRequest>(() => ({}));
