import {isInJapan, regionCentres} from './regions';

const inside = places =>
  Object.keys(places).filter(name => {
    const [lat, lng] = Object.values(places[name]);
    return isInJapan({lat, lng});
  });

test('Japan holds every capital and the remote islands', () => {
  const places = {
    ...regionCentres,
    yonaguni: [24.45, 122.93],
    hateruma: [24.05, 123.78],
    minamidaito: [25.83, 131.23],
    okinotorishima: [20.42, 136.08],
    minamitorishima: [24.28, 153.98],
    hahajima: [26.64, 142.16],
    aogashima: [32.46, 139.76],
    fukue: [32.69, 128.6],
    tsushima: [34.7, 129.44],
    mishima: [34.79, 131.14],
    oki: [36.2, 133.32],
    okushiri: [42.17, 139.41],
    rebun: [45.46, 140.97],
    soya: [45.52, 141.94],
    nemuro: [43.38, 145.82],
  };
  expect(inside(places)).toEqual(Object.keys(places));
});

test('its neighbours are outside', () => {
  expect(
    inside({
      paris: [48.86, 2.35],
      busan: [35.05, 129.09],
      jeju: [33.46, 126.94],
      ulleung: [37.5, 130.9],
      keelung: [25.13, 121.74],
      vladivostok: [43.12, 131.89],
      korsakov: [46.63, 142.78],
      saipan: [15.18, 145.75],
      equator: [5e-324, 139],
    }),
  ).toEqual([]);
});
