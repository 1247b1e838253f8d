import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {promisify} from 'node:util';
import {venueRoutes} from '@hitoase/contract/venues';
import {importVenues} from '../../server/src/features/venues/import';
import {parseOpenData} from '../../server/src/features/venues/openData';
import {expect, test} from '../harness/serverTest';

const HEADER = '名称,住所,緯度,経度';
const GYM = '若葉体育館,東京都世田谷区若葉1-2-3,35.64,139.65';
const gym = {
  name: '若葉体育館',
  address: '世田谷区若葉1-2-3',
  region: 'tokyo',
  lat: 35.64,
  lng: 139.65,
};

const csv = (...lines) => lines.join('\n');
const load = (world, rows, credit = 'A city') =>
  importVenues(world.context.db, parseOpenData(csv(HEADER, ...rows)), credit);
const search = async ({call}, q) => (await call(venueRoutes.search, {q})).items;

test('the command adds venues to a running server, once, with their credit', async ({
  world,
}, testInfo) => {
  const user = await world.signUp();
  const file = testInfo.outputPath('venues.csv');
  const key = Buffer.alloc(32).toString('base64');
  const env = {
    DATABASE_URL: world.databaseUrl,
    ENCRYPTION_KEYS: `1:${key}`,
    INDEX_KEY: key,
  };
  const script = [
    '--env-file=.env.example',
    '--import=tsx',
    'server/src/venues.ts',
    'import',
    file,
    '--credit=<b>世田谷区</b>',
  ];
  const run = (...options) =>
    promisify(execFile)(process.execPath, [...script, ...options], {env});
  await writeFile(file, csv(HEADER, GYM), 'utf16le');

  await expect(run()).rejects.toThrow(/not text in utf-8.*--encoding/);
  expect(await search(user, '若葉')).toEqual([]);

  expect((await run('--encoding=utf-16')).stdout).toContain('Added: 1.');
  await expect
    .poll(() => search(user, '若葉'))
    .toMatchObject([{name: gym.name, city: gym.address, region: 'tokyo'}]);
  const credits = await (await fetch(`${world.url}/about/credits`)).text();
  expect(credits).toContain('&lt;b&gt;世田谷区&lt;/b&gt;');
});

test('a second import adds nothing, and takes a corrected position', async ({
  world,
}) => {
  const respelled = '若葉体育館,世田谷区若葉１丁目２番３号,35.66,139.66';

  expect(await load(world, [GYM, GYM])).toEqual({added: 1, updated: 0});
  expect(await load(world, [GYM])).toEqual({added: 0, updated: 0});
  expect(await load(world, [respelled])).toEqual({added: 0, updated: 1});

  expect(await search(await world.signUp(), '若葉')).toMatchObject([
    {lat: 35.66, lng: 139.66},
  ]);
});

test('an official position replaces that of a bundled venue', async ({
  world,
}) => {
  await load(world, [
    '砧公園,東京都世田谷区砧公園1-1,35.6388,139.6222',
    '総合体育館,東京都墨田区錦糸4-15-1,35.7011,139.8177',
    '舎人公園陸上競技場,東京都足立区舎人公園1-1,35.7999,139.7666',
    '世田谷公園,東京都青梅市本町1,35.7888,139.2555',
  ]);
  const user = await world.signUp();

  expect(await search(user, '砧公園')).toMatchObject([
    {name: 'Kinuta Park', lat: 35.6388, lng: 139.6222},
  ]);
  expect(await search(user, '錦糸')).toMatchObject([
    {name: 'Sumida City Gymnasium', lat: 35.7011},
  ]);
  expect(await search(user, 'Toneri')).toMatchObject([{lat: 35.7999}]);
  // A namesake far away is another place.
  expect((await search(user, 'Setagaya Park'))[0]).toMatchObject({
    name: 'Setagaya Park',
    lat: 35.644,
  });
});

test("an official name may leave out the owner, but another owner's namesake moves nothing", async ({
  world,
}) => {
  await load(world, [
    '市立総合体育館,東京都町田市南成瀬5-12,35.5333,139.4777',
    '県営運動公園,岩手県盛岡市みたけ1-10-1,39.7377,141.1188',
    '総合体育館,東京都台東区今戸1-1,35.7177,139.8044',
    '市総合運動公園,長崎県諫早市宇都町1,32.8444,130.0444',
  ]);
  const user = await world.signUp();
  const latOf = async q => (await search(user, q))[0].lat;

  expect(await search(user, '町田 総合体育館')).toMatchObject([{lat: 35.5333}]);
  expect(await search(user, '盛岡 県営運動公園')).toMatchObject([
    {lat: 39.7377},
  ]);
  expect(await latOf('Sumida City Gymnasium')).not.toBe(35.7177);
  expect(await search(user, '諫早 総合運動公園')).toHaveLength(2);
});

test('a bundled venue is listed once, under whichever name it is imported', async ({
  world,
}) => {
  await load(world, [
    '道立総合体育センター(きたえーる),北海道札幌市豊平区1,43.0477,141.3777',
    '若葉ホール(船橋アリーナ),千葉県船橋市1,35.7333,140.0555',
    '福山市総合体育館「青葉ホール」,広島県福山市1,34.4666,133.3666',
    '静岡県営草薙総合運動場,静岡県静岡市駿河区1,34.9888,138.4277',
    '砧公園,東京都世田谷区砧公園1-1,35.6311,139.6222',
    '砧公園,東京都世田谷区大蔵1,35.6311,139.6222',
    'べっぷアリ-ナ(本館),大分県別府市1,33.2777,131.4911',
    '若葉小学校(体育館),徳島県徳島市1,34.0777,134.5555',
  ]);
  const user = await world.signUp();

  for (const [q, lat] of Object.entries({
    きたえーる: 43.0477,
    船橋アリーナ: 35.7333,
    若葉ホール: 35.7333,
    福山市総合体育館: 34.4666,
    草薙: 34.9888,
    砧公園: 35.6311,
    べっぷアリーナ: 33.2777,
    'ﾍﾞｯﾌﾟｱﾘ-ﾅ': 33.2777,
  })) {
    expect(await search(user, q), q).toMatchObject([{lat}]);
  }
  expect(await search(user, '若葉小学校')).toMatchObject([
    {name: '若葉小学校(体育館)'},
  ]);
});

test("Sapporo's venues are found in kana, in English and by a street's number", async ({
  world,
}) => {
  await load(world, [
    '若葉体育館,北海道札幌市北区北二十四条西5-1-2,43.09,141.34',
    '青葉体育館,北海道札幌市北区北10条西3-1,43.07,141.35',
  ]);
  const user = await world.signUp();

  for (const [q, names] of Object.entries({
    'さっぽろ 若葉': ['若葉体育館'],
    'Sapporo gym': ['若葉体育館', '青葉体育館'],
    '札幌市北区北24条西5丁目1-2': ['若葉体育館'],
    札幌市北区北十条西3丁目: ['青葉体育館'],
  })) {
    expect(await search(user, q), q).toMatchObject(names.map(name => ({name})));
  }
});

test('an imported venue is found by its name, its ward or its pasted address', async ({
  world,
}) => {
  await load(world, [
    '若葉体育館第二会議室,東京都世田谷区桜9,35.64,139.65',
    GYM,
  ]);
  const user = await world.signUp();

  for (const q of [
    '若葉体育館',
    'Setagaya-ku 若葉',
    'せたがやく 体育館',
    '日本、〒154-0001 東京都世田谷区若葉１丁目２−３',
  ]) {
    expect((await search(user, q))[0], q).toMatchObject({name: gym.name});
  }
});

test('a file is read as cities publish it and as Excel saves it', () => {
  for (const file of [
    `${HEADER}\r\n${GYM}\r\n,,,\r\n\r\n`,
    csv('スポーツ施設一覧', '', HEADER, GYM),
    csv(
      'NO,経度,緯度,所在地_連結表記,施設・場所名 ,備考',
      '1,１３９．６５, 35.64,"東京都世田谷区若葉１－２－３",若葉体育館,"a,\nb"',
    ),
    csv(
      `都道府県名,${HEADER}`,
      '東京都,若葉体育館,世田谷区若葉1-2-3,35.64,139.65',
    ),
  ]) {
    expect(parseOpenData(file), file).toEqual([gym]);
  }
});

test('a bad row is named by its line, and a bad file by its cause', () => {
  const rows = {
    '桜体育館,東京都世田谷区桜1,,139.65': /Line 4: 緯度 must be decimal/,
    '桜体育館,東京都世田谷区桜1,139.65,35.64': /Line 4: .* not in Japan/,
    ',東京都世田谷区桜1,35.64,139.65': /Line 4: 名称/,
    '桜,体育館,東京都世田谷区桜1,35.64,139.65': /Line 4: It has more cells/,
    '桜体育館,町田市森野2,35.546,139.439':
      /Line 4: .* start with its prefecture/,
    '"桜体育館,東京都世田谷区桜1,35.64,139.65': /Quote Not Closed.* line 4/,
  };
  for (const [row, message] of Object.entries(rows)) {
    expect(() => parseOpenData(csv(HEADER, GYM, '', row)), row).toThrow(
      message,
    );
  }
  expect(() => parseOpenData('名称,住所,緯度')).toThrow(
    'no column headed 経度',
  );
  for (const separator of ['\t', ';']) {
    const file = csv(HEADER, GYM).replaceAll(',', separator);
    expect(() => parseOpenData(file)).toThrow('tabs or semicolons');
  }
});
