import {kmBetween} from '@hitoase/contract/distance';
import type {Coordinates, Region} from '@hitoase/contract/regions';
import type {Place} from '@hitoase/contract/venues';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {venuesApi} from '../../services/venuesApi';

export interface PinRegion {
  /** Missing while the host has to choose. */
  region?: Region;
  /** Empty when the server gave no answer. */
  candidates: Region[];
  pending: boolean;
  choose: (region: Region) => void;
}

/** A pin moved less than this is still at the same venue. */
const NUDGE_KM = 0.1;

/** A pin's prefecture: the one that it started with or the host chose there, else the only candidate. */
export function usePinRegion(start: Place, {lat, lng}: Coordinates): PinRegion {
  const [known, setKnown] = useState<Omit<Place, 'name'>>(start);
  const {data, isFetching, isPlaceholderData} = useQuery({
    queryKey: ['venues', 'region', lat, lng],
    queryFn: () => venuesApi.suggestRegion({lat, lng}),
    placeholderData: keepPreviousData,
    // Choosing is quicker than waiting.
    retry: false,
    meta: {fleeting: true},
  });
  // The last pin's answer stays on screen only while this one's is on its way.
  const candidates =
    data && (isFetching || !isPlaceholderData) ? data.candidates : [];
  const certain = candidates.length === 1 ? candidates[0] : undefined;
  const moved = kmBetween(known, {lat, lng}) > NUDGE_KM;
  return {
    region: moved ? certain : known.region,
    candidates,
    pending: moved && isFetching,
    choose: region => setKnown({lat, lng, region}),
  };
}
