import {squareSize, type Area, type MapSpot} from '@hitoase/contract/discovery';
import type {Coordinates} from '@hitoase/contract/regions';
import Supercluster from 'supercluster';
import {coordinatesAt, MAX_ZOOM, project, type Camera} from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** Spots closer than this, in points, share a pin. */
const PIN_SPACING = 60;
/** How much of the screen an opened cluster spreads over. */
const SPREAD = 0.6;

export const contains = (
  [west, south, east, north]: Area,
  {lat, lng}: Coordinates,
): boolean => lng >= west && lng <= east && lat >= south && lat <= north;

export const overlaps = (a: Area, b: Area): boolean =>
  a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export function areaInView(camera: Camera, {width, height}: Size): Area {
  const low = coordinatesAt(camera, {x: -width / 2, y: height / 2});
  const high = coordinatesAt(camera, {x: width / 2, y: -height / 2});
  return [low.lng, low.lat, high.lng, high.lat];
}

/** Grown to whole squares, so that a small pan asks for the same area. */
export function snapArea(area: Area): Area {
  const step = 4 * squareSize(area);
  return area.map((edge, index) => {
    const limit = index % 2 ? 90 : 180;
    const snapped = (index < 2 ? Math.floor : Math.ceil)(edge / step) * step;
    return Math.min(limit, Math.max(-limit, snapped));
  }) as Area;
}

function absorb(pin: MapSpot, {count, sport, area}: MapSpot): void {
  pin.count += count;
  pin.sport = pin.sport === sport ? sport : null;
  pin.area = [
    Math.min(pin.area[0], area[0]),
    Math.min(pin.area[1], area[1]),
    Math.max(pin.area[2], area[2]),
    Math.max(pin.area[3], area[3]),
  ];
}

/** Merges the spots whose pins would overlap at this zoom. */
export function clusterSpots(spots: MapSpot[], zoom: number): MapSpot[] {
  const level = Math.floor(zoom);
  return new Supercluster<MapSpot, MapSpot>({
    minZoom: level,
    maxZoom: level,
    radius: PIN_SPACING,
    extent: 256 * 2 ** (zoom - level),
    reduce: absorb,
  })
    .load(
      spots.map(spot => ({
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [spot.lng, spot.lat]},
        properties: spot,
      })),
    )
    .getClusters([-180, -90, 180, 90], level)
    .map(({properties: {lat, lng, count, sport, area}}) => ({
      lat,
      lng,
      count,
      sport,
      area,
    }));
}

/** The closer view that takes a pin apart, unless its events are at one place. */
export function cameraToOpen(
  {area: [west, south, east, north]}: MapSpot,
  zoom: number,
  {width, height}: Size,
): Camera | undefined {
  const low = project({lat: south, lng: west}, MAX_ZOOM);
  const high = project({lat: north, lng: east}, MAX_ZOOM);
  const [across, down] = [high.x - low.x, low.y - high.y];
  if (zoom >= MAX_ZOOM || Math.hypot(across, down) <= PIN_SPACING) {
    return undefined;
  }
  const fitting =
    MAX_ZOOM + Math.log2(SPREAD * Math.min(width / across, height / down));
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    zoom: Math.min(MAX_ZOOM, Math.max(zoom + 1, fitting)),
  };
}

export function successorOf(
  pin: MapSpot,
  pins: MapSpot[],
): MapSpot | undefined {
  const distance = ({lat, lng}: MapSpot): number =>
    Math.hypot(lat - pin.lat, lng - pin.lng);
  return pins
    .filter(({area}) => overlaps(area, pin.area))
    .sort((a, b) => distance(a) - distance(b))[0];
}
