import {notifyManager, QueryClient, type Query} from '@tanstack/react-query';

export const KEPT_MS = 7 * 24 * 60 * 60 * 1000;

// The default, a timer, would leave a tap's spinner out of the next frame.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {gcTime: KEPT_MS, retry: false},
    mutations: {networkMode: 'always'},
  },
});

/** Picks the queries whose data holds this id anywhere. */
export const containsId =
  (id: string) =>
  ({state}: Query): boolean =>
    JSON.stringify(state.data ?? null).includes(id);
