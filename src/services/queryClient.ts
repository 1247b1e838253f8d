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

// TanStack Query drops an invalidation that comes during a first load, although
// that load's answer may be older than the change.
queryClient.getQueryCache().subscribe(event => {
  const {queryKey, state, promise} = event.query as Query;
  const isInvalidation =
    event.type === 'updated' && event.action.type === 'invalidate';
  if (
    isInvalidation &&
    state.data === undefined &&
    state.fetchStatus === 'fetching'
  ) {
    promise
      ?.then(() => queryClient.invalidateQueries({queryKey, exact: true}))
      .catch(() => {});
  }
});

/** Picks the queries whose data holds this id anywhere. */
export const containsId =
  (id: string) =>
  ({state}: Query): boolean =>
    JSON.stringify(state.data ?? null).includes(id);
