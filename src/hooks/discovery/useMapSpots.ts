import type {Area, MapSpot} from '@hitoase/contract/discovery';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {discoveryApi} from '../../services/discoveryApi';
import {queryClient} from '../../services/queryClient';
import {useFilters} from '../../store/filters';
import {overlaps, snapArea} from '../../utils/pins';
import {eventKeys, refetchEvents} from '../events/eventCache';
import {useRefetchOnReturn} from '../useRefetchOnReturn';

const SPOTS_KEPT = 600;

const requestsKey = [...eventKeys.all, 'spots'];
export const refetchSpots = (): void => refetchEvents(requestsKey);

/**
 * Each answer replaces its own area in one saved list, so pins stay up while
 * the next area loads, and offline wherever the user has looked.
 */
export function useMapSpots(view: Area): {
  spots: MapSpot[] | undefined;
  request: UseQueryResult<unknown>;
} {
  const filters = useFilters();
  const area = snapArea(view);
  const savedKey = ['saved-spots', filters];
  const saved = useQuery<MapSpot[]>({queryKey: savedKey, queryFn: skipToken});
  const request = useQuery({
    queryKey: [...requestsKey, filters, area],
    async queryFn({signal}) {
      const {items} = await discoveryApi.map({...filters, area: area.join()});
      if (!signal.aborted) {
        queryClient.setQueryData<MapSpot[]>(savedKey, (before = []) => [
          ...items,
          ...before
            .filter(spot => !overlaps(area, spot.area))
            .slice(0, SPOTS_KEPT),
        ]);
      }
      return items.length;
    },
    gcTime: 0,
    meta: {fleeting: true, overview: true},
  });
  useRefetchOnReturn(refetchSpots);
  return {spots: saved.data, request};
}
