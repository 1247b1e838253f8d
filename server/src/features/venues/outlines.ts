import {readFileSync} from 'node:fs';
import {
  regions,
  type Coordinates,
  type Region,
} from '@hitoase/contract/regions';
import type {RegionSuggestion} from '@hitoase/contract/venues';
import CheapRuler from 'cheap-ruler';
import pointInPolygon from 'point-in-polygon-hao';
import {serverPath} from '../../paths';

type Point = [lng: number, lat: number];

/** The outlines are coarse: a true border can lie this far from the drawn one. */
const BORDER_KM = 4;

const outlines = JSON.parse(
  readFileSync(serverPath('data/prefectures.json'), 'utf8'),
) as Record<Region, Point[][]>;

function kmToOutline(rings: Point[][], point: Point): number {
  if (pointInPolygon(point, rings)) {
    return 0;
  }
  const ruler = new CheapRuler(point[1]);
  return Math.min(
    ...rings.map(ring =>
      ruler.distance(point, ruler.pointOnLine(ring, point).point),
    ),
  );
}

/** Reclaimed land and small islands lie outside every outline, and take the nearest. */
export function suggestRegion({lat, lng}: Coordinates): RegionSuggestion {
  const distances = regions.map(region => ({
    region,
    km: kmToOutline(outlines[region], [lng, lat]),
  }));
  const nearest = distances.reduce((a, b) => (b.km < a.km ? b : a));
  return {
    region: nearest.region,
    candidates: distances
      .filter(({km}) => km <= nearest.km + BORDER_KM)
      .sort((a, b) => a.km - b.km)
      .map(({region}) => region),
  };
}
