import type {Coordinates} from './regions';

const KM_PER_DEGREE = 111;

/** On a flat map, which is close enough within Japan. */
export const kmBetween = (a: Coordinates, b: Coordinates): number =>
  KM_PER_DEGREE *
  Math.hypot(
    a.lat - b.lat,
    (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180),
  );
