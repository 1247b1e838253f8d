import {japanDay} from '@hitoase/contract/japanTime';
import {useSyncExternalStore} from 'react';

const TICK_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval>;

/** One timer serves all, and a tick renders only those whose answer has changed. */
function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(tick => tick()), TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Anything that follows from the time. Give a number, a string or a boolean. */
export const useClock = <Answer>(ask: (now: number) => Answer): Answer =>
  useSyncExternalStore(subscribe, () => ask(Date.now()));

/** Today's date in Japan. It renders again at midnight. */
export const useToday = (): string => useClock(japanDay);

/** Turns true when the moment comes. */
export const useIsPast = (moment: string | null): boolean =>
  useClock(now => moment !== null && Date.parse(moment) <= now);
