import {create} from 'zustand';

export interface Tap {
  pageX: number;
  pageY: number;
}

let lastTap: Tap | undefined;

/** The position of `TapShield` while it is shown. */
export const useTapShield = create<{at?: Tap}>(() => ({}));

export function recordTap({pageX, pageY}: Tap): Tap | undefined {
  // A press by keyboard has no position.
  lastTap = pageX || pageY ? {pageX, pageY} : undefined;
  return lastTap;
}

/** Call it when something else comes to lie where the user last tapped. */
export function shieldTap(tap = lastTap): void {
  if (tap && tap === lastTap) {
    useTapShield.setState({at: {...tap}});
  }
}
