import {regions} from '@hitoase/contract/regions';
import {venueRoutes} from '@hitoase/contract/venues';
import {callerAt} from '../../dev/apiClient';
import {bundledVenues} from '../../server/src/features/venues/bundled';
import {hostEvent} from '../harness/events';
import {expect, test} from '../harness/serverTest';

const search = async ({call}, input) =>
  (await call(venueRoutes.search, input)).items;

const spellings = {
  'Komazawa Olympic Park': [
    'こまざわ',
    'ｺﾏｻﾞﾜ',
    '駒沢',
    'Komazawa',
    'ＫＯＭＡＺＡＷＡ',
    '駒沢　公園',
    '駒沢公園',
    '駒沢体育館',
    'Komazawa Gymnasium',
    '東京都世田谷区駒沢',
    'komazawa koen',
    'せたがや オリンピック',
  ],
  'Ohori Park': ['Ōhori', 'oohori', 'オオホリ'],
  'Hodogaya Park': ['保土ヶ谷'],
  'Takaragaike Park': ['宝ヶ池'],
  'Kyoto Prefectural Gymnasium': ['京都 体育館', '京都府立体育館'],
  'Mitsuzawa Park': ['三ッ沢'],
  'Utsubo Park': ['靭公園'],
  'Shin-Yokohama Park': ['shinyokohama'],
  Tsudome: ['ツドーム', 'ﾂﾄﾞｰﾑ'],
};

test('a venue is found however it is written', async ({world}) => {
  const user = await world.signUp();

  for (const [name, queries] of Object.entries(spellings)) {
    for (const q of queries) {
      expect(await search(user, {q}), q).toMatchObject([{name}]);
    }
  }
  expect(await search(user, {q: 'Wembley'})).toEqual([]);
});

test("the user's prefecture comes first, in the user's language", async ({
  world,
}) => {
  const {tokens} = await world.signUp('Hana', {region: 'osaka'});
  const call = callerAt(world.url, tokens.accessToken, 'ja');

  const [home] = await search({call}, {q: '体育館'});
  const [away] = await search({call}, {q: '体育館', region: 'miyagi'});

  expect(home).toMatchObject({name: '大阪市中央体育館', city: '大阪市'});
  expect(away.region).toBe('miyagi');
});

test('every prefecture has at least two venues', async ({world}) => {
  const user = await world.signUp();

  for (const region of regions) {
    const venues = await search(user, {region});
    expect(venues.length, region).toBeGreaterThanOrEqual(2);
    expect(venues.filter(venue => venue.region !== region)).toEqual([]);
  }
});

test('a prefecture or a ward is found in kana and in romaji', async ({
  world,
}) => {
  const user = await world.signUp();
  const areas = {
    神奈川県: ['かながわ', 'カナガワケン', 'Kanagawa Prefecture'],
    北海道: ['ほっかいどう', 'Hokkaidō'],
    東京都: ['とうきょう', 'Tōkyō-to'],
    世田谷区: [
      'Setagaya-ku',
      'Setagaya ku',
      'せたがやく',
      'Setagaya City, Tokyo',
    ],
  };
  const names = async q =>
    (await search(user, {q})).map(({name}) => name).sort();

  for (const [kanji, queries] of Object.entries(areas)) {
    const expected = await names(kanji);
    expect(expected.length).toBeGreaterThan(2);
    for (const q of queries) {
      expect(await names(q), q).toEqual(expected);
    }
  }
  expect(await names('東京都どこか区どこか町1丁目2番3号 '.repeat(10))).toEqual(
    [],
  );
});

test('the places that a host has used come first, for that host alone', async ({
  world,
}) => {
  const [host, other] = [await world.signUp(), await world.signUp()];
  for (const venueName of ['河川敷公園 B面', '河川敷公園 B面', 'Kinuta Park']) {
    await hostEvent(host, {venueName, lat: 35.633, lng: 139.622});
  }

  const all = await search(host, {q: '公園'});

  expect(all.slice(0, 3)).toMatchObject([
    {name: 'Kinuta Park', used: true},
    {name: '河川敷公園 B面', used: true},
    {used: false},
  ]);
  expect(await search(host, {q: 'きぬた'})).toMatchObject([
    {used: true, lat: 35.633, city: 'Setagaya'},
  ]);
  expect(await search(other, {q: '河川敷'})).toEqual([]);
});

test('the pages hold each venue once', async ({world}) => {
  const {call} = await world.signUp();
  const ids = [];
  let cursor;
  do {
    const page = await call(venueRoutes.search, {cursor});
    ids.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(ids.sort()).toEqual(bundledVenues.map(({id}) => id).sort());
});

test('a pin has one prefecture, or near a border several', async ({world}) => {
  const {call} = await world.signUp();
  const pins = [
    ['Shinjuku', 35.69, 139.692, ['tokyo']],
    ['Kawasaki station', 35.531, 139.697, ['kanagawa', 'tokyo']],
    ['Hakodate', 41.774, 140.726, ['hokkaido']],
    ['Kansai airport, off the coast', 34.434, 135.244, ['osaka']],
    ['Amami', 28.377, 129.494, ['kagoshima']],
    ['Yoron', 27.048, 128.415, ['kagoshima']],
    ['Iheya', 27.039, 127.969, ['okinawa']],
    ['Chichijima', 27.094, 142.192, ['tokyo']],
  ];

  for (const [name, lat, lng, candidates] of pins) {
    expect(await call(venueRoutes.suggestRegion, {lat, lng}), name).toEqual({
      region: candidates[0],
      candidates,
    });
  }
});
