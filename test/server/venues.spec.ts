import {regions} from '@hitoase/contract/regions';
import {venueRoutes} from '@hitoase/contract/venues';
import {callerAt} from '../../dev/apiClient';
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

test('a pin suggests its prefecture', async ({world}) => {
  const {call} = await world.signUp();
  const pins = {
    kanagawa: {lat: 35.531, lng: 139.697},
    tokyo: {lat: 35.542, lng: 139.445},
    hokkaido: {lat: 41.774, lng: 140.726},
  };

  for (const [region, pin] of Object.entries(pins)) {
    expect(await call(venueRoutes.suggestRegion, pin)).toEqual({region});
  }
});
