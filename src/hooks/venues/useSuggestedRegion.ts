import type {Coordinates, Region} from '@hitoase/contract/regions';
import type {Place} from '@hitoase/contract/venues';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {venuesApi} from '../../services/venuesApi';

const useGuess = ({lat, lng}: Coordinates): UseQueryResult<Region> =>
  useQuery({
    queryKey: ['venues', 'region', lat, lng],
    queryFn: async () => (await venuesApi.suggestRegion({lat, lng})).region,
    placeholderData: keepPreviousData,
    meta: {fleeting: true},
  });

/** The prefecture for a pin. Near its start it keeps the one it had, which the host may have corrected. */
export function useSuggestedRegion(
  start: Place,
  pin: Coordinates,
): {region?: Region; pending: boolean} {
  const atStart = useGuess(start).data;
  const {data: atPin, isFetching} = useGuess(pin);
  return {
    region: atPin === atStart ? start.region : atPin,
    pending: isFetching && pin.lat !== start.lat,
  };
}
