import type {Place} from '@hitoase/contract/venues';
import {create} from 'zustand';

interface VenueRequest {
  /** What the form holds already. */
  current?: Place;
  /** Fills the form and returns to it. */
  answer?: (place: Place) => void;
}

/** Connects the venue picker's screens to the form that opened them. */
export const useVenueRequest = create<VenueRequest>(() => ({}));
