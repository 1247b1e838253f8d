import {squareSize, type Area, type MapSpot} from '@hitoase/contract/discovery';
import type {Coordinates} from '@hitoase/contract/regions';
import Supercluster from 'supercluster';
import {
  coordinatesAt,
  MAX_ZOOM,
  MIN_ZOOM,
  project,
  type Camera,
} from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** Spots closer than this, in points, share a pin. */
const PIN_SPACING = 60;
/** How much of the screen a fitted area spreads over. */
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

export const areaAround = (a: Area, b: Area): Area => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

function mergeIntoPin(pin: MapSpot, {count, sport, area}: MapSpot): void {
  pin.count += count;
  pin.sport = pin.sport === sport ? sport : null;
  pin.area = areaAround(pin.area, area);
}

/** Merges the spots whose pins would overlap at this zoom. */
export function clusterSpots(spots: MapSpot[], zoom: number): MapSpot[] {
  const level = Math.floor(zoom);
  return new Supercluster<MapSpot, MapSpot>({
    minZoom: level,
    maxZoom: level,
    radius: PIN_SPACING,
    extent: 256 * 2 ** (zoom - level),
    reduce: mergeIntoPin,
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

function sizeAtMaxZoom([west, south, east, north]: Area): Size {
  const low = project({lat: south, lng: west}, MAX_ZOOM);
  const high = project({lat: north, lng: east}, MAX_ZOOM);
  return {width: high.x - low.x, height: low.y - high.y};
}

/** The closest view that has all of the area clear of the map's controls. */
export function cameraToFit(area: Area, screen: Size): Camera {
  const [west, south, east, north] = area;
  const {width, height} = sizeAtMaxZoom(area);
  const scale = SPREAD * Math.min(screen.width / width, screen.height / height);
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    zoom: Math.max(MIN_ZOOM, MAX_ZOOM + Math.min(0, Math.log2(scale))),
  };
}

/** The closer view that takes a pin apart, unless its events are at one place. */
export function cameraToOpen(
  {area}: MapSpot,
  zoom: number,
  screen: Size,
): Camera | undefined {
  const {width, height} = sizeAtMaxZoom(area);
  if (zoom >= MAX_ZOOM || Math.hypot(width, height) <= PIN_SPACING) {
    return undefined;
  }
  const fitted = cameraToFit(area, screen);
  return {...fitted, zoom: Math.min(MAX_ZOOM, Math.max(zoom + 1, fitted.zoom))};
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
