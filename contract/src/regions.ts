import {z} from 'zod';
import {keysOf} from './keysOf';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The 47 prefectures from north to south, each centred on its capital. */
export const regionCentres = {
  hokkaido: {lat: 43.064, lng: 141.347},
  aomori: {lat: 40.824, lng: 140.74},
  iwate: {lat: 39.704, lng: 141.153},
  miyagi: {lat: 38.269, lng: 140.872},
  akita: {lat: 39.719, lng: 140.102},
  yamagata: {lat: 38.24, lng: 140.363},
  fukushima: {lat: 37.75, lng: 140.468},
  ibaraki: {lat: 36.342, lng: 140.447},
  tochigi: {lat: 36.566, lng: 139.884},
  gunma: {lat: 36.391, lng: 139.06},
  saitama: {lat: 35.857, lng: 139.649},
  chiba: {lat: 35.605, lng: 140.123},
  tokyo: {lat: 35.69, lng: 139.692},
  kanagawa: {lat: 35.448, lng: 139.643},
  niigata: {lat: 37.902, lng: 139.024},
  toyama: {lat: 36.695, lng: 137.211},
  ishikawa: {lat: 36.595, lng: 136.626},
  fukui: {lat: 36.065, lng: 136.222},
  yamanashi: {lat: 35.664, lng: 138.568},
  nagano: {lat: 36.651, lng: 138.181},
  gifu: {lat: 35.391, lng: 136.722},
  shizuoka: {lat: 34.977, lng: 138.383},
  aichi: {lat: 35.18, lng: 136.907},
  mie: {lat: 34.73, lng: 136.509},
  shiga: {lat: 35.004, lng: 135.868},
  kyoto: {lat: 35.021, lng: 135.756},
  osaka: {lat: 34.686, lng: 135.52},
  hyogo: {lat: 34.691, lng: 135.183},
  nara: {lat: 34.685, lng: 135.833},
  wakayama: {lat: 34.226, lng: 135.168},
  tottori: {lat: 35.504, lng: 134.238},
  shimane: {lat: 35.472, lng: 133.051},
  okayama: {lat: 34.662, lng: 133.935},
  hiroshima: {lat: 34.397, lng: 132.46},
  yamaguchi: {lat: 34.186, lng: 131.471},
  tokushima: {lat: 34.066, lng: 134.559},
  kagawa: {lat: 34.34, lng: 134.043},
  ehime: {lat: 33.842, lng: 132.766},
  kochi: {lat: 33.56, lng: 133.531},
  fukuoka: {lat: 33.607, lng: 130.418},
  saga: {lat: 33.249, lng: 130.299},
  nagasaki: {lat: 32.75, lng: 129.867},
  kumamoto: {lat: 32.79, lng: 130.742},
  oita: {lat: 33.238, lng: 131.613},
  miyazaki: {lat: 31.911, lng: 131.424},
  kagoshima: {lat: 31.56, lng: 130.558},
  okinawa: {lat: 26.212, lng: 127.681},
} satisfies Record<string, Coordinates>;

export type Region = keyof typeof regionCentres;
export const regions = keysOf(regionCentres);
export const region = z.enum(regions);

/** Bands from south to north that hold every island and no neighbour's coast. */
const JAPAN = [
  {south: 20, north: 28, west: 122.7, east: 154.2},
  {south: 28, north: 34, west: 128, east: 143},
  {south: 34, north: 34.9, west: 129.1, east: 142},
  {south: 34.9, north: 41, west: 131.5, east: 143},
  {south: 41, north: 45.7, west: 139, east: 149},
];

export const isInJapan = ({lat, lng}: Coordinates): boolean =>
  JAPAN.some(
    ({south, north, west, east}) =>
      south <= lat && lat <= north && west <= lng && lng <= east,
  );
