import type {Coordinates} from '@hitoase/contract/regions';

/** The world is 256 points wide at zoom 0, and doubles with each step. */
export interface Camera extends Coordinates {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;

const RADIAN = Math.PI / 180;

const worldSize = (zoom: number): number => 256 * 2 ** zoom;

export const project = ({lat, lng}: Coordinates, zoom: number): Point => ({
  x: (0.5 + lng / 360) * worldSize(zoom),
  y:
    (0.5 - Math.asinh(Math.tan(lat * RADIAN)) / (2 * Math.PI)) *
    worldSize(zoom),
});

/** What lies so many points right of and below the camera's centre. */
export function coordinatesAt(camera: Camera, offset: Point): Coordinates {
  const {x, y} = project(camera, camera.zoom);
  const size = worldSize(camera.zoom);
  const northing = (0.5 - (y + offset.y) / size) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIAN,
    lng: ((x + offset.x) / size - 0.5) * 360,
  };
}
