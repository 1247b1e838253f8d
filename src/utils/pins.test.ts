import fc from 'fast-check';
import {MAX_ZOOM, MIN_ZOOM} from './mercator';
import {
  areaInView,
  cameraToOpen,
  clusterSpots,
  contains,
  snapArea,
} from './pins';

const phone = {width: 390, height: 844};
const seeded = {seed: 5, numRuns: 60};

const spotAt = (lat, lng, sport = 'futsal', count = 1) => ({
  lat,
  lng,
  sport,
  count,
  area: [lng, lat, lng, lat],
});
const between = (min, max) => fc.double({min, max, noNaN: true});
const zooms = between(MIN_ZOOM, MAX_ZOOM);
const manySpots = fc.array(
  fc
    .tuple(
      between(35, 36),
      between(139, 140),
      fc.constantFrom('futsal', 'golf'),
      fc.integer({min: 1, max: 900}),
    )
    .map(parts => spotAt(...parts)),
  {minLength: 1, maxLength: 80, size: 'max'},
);
const total = spots => spots.reduce((sum, {count}) => sum + count, 0);

test('clustering loses no event and leaves the spots as they were', () => {
  fc.assert(
    fc.property(manySpots, zooms, (spots, zoom) => {
      const before = JSON.stringify(spots);
      expect(total(clusterSpots(spots, zoom))).toBe(total(spots));
      expect(JSON.stringify(spots)).toBe(before);
    }),
    seeded,
  );
});

test('tapping on and on reaches any event', () => {
  fc.assert(
    fc.property(manySpots, spots => {
      let camera = {...spots[0], zoom: MIN_ZOOM};
      for (let taps = 0; camera; taps++) {
        const {zoom} = camera;
        expect(taps).toBeLessThanOrEqual(MAX_ZOOM - MIN_ZOOM);
        expect(contains(areaInView(camera, phone), spots[0])).toBe(true);
        const pin = clusterSpots(spots, zoom).find(({area}) =>
          contains(area, spots[0]),
        );
        camera = cameraToOpen(pin, zoom, phone);
      }
    }),
    seeded,
  );
});

test('a cluster keeps its sport only if all its events share it', () => {
  const pair = [spotAt(35.6, 139.6), spotAt(35.601, 139.601)];
  expect(clusterSpots(pair, 10)).toMatchObject([{count: 2, sport: 'futsal'}]);
  expect(
    clusterSpots([...pair, spotAt(35.6, 139.6, 'golf')], 10),
  ).toMatchObject([{count: 3, sport: null}]);
});

test('the area asked for covers the view and stays on the globe', () => {
  expect(snapArea([139.51, 35.3, 139.9, 36])).toEqual([139.5, 35.25, 140, 36]);
  expect(snapArea([170, 60, 204, 85])).toEqual([168, 56, 180, 88]);
});
