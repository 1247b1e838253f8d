import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {serverPath} from '../../paths';
import {createWordCheck, loadWordCheck} from './wordCheck';
import {parseWordList} from './wordList';

const {findTyped, findRead} = createWordCheck();

test('no harmless phrase hides a listed word altogether', () => {
  const {words} = parseWordList(
    readFileSync(serverPath('data/words.txt'), 'utf8'),
  );
  const missed = words
    .map(({parts}) => parts.join(' '))
    .filter(text => !findTyped(text) || !findRead(text));
  expect(missed).toEqual([]);
});

test('every bundled venue can be chosen', () => {
  const cells = readFileSync(serverPath('data/venues.csv'), 'utf8').split(
    /[,\n]/,
  );
  expect(cells.filter(findTyped)).toEqual([]);
});

test.each([
  ['お前なんか死ね', '死ね'],
  ['死ネ', '死ね'],
  ['死\nね', '死ね'],
  ['必死で走れ、死ね', '死ね'],
  ['シネ！', 'しね'],
  ['お前しね', 'お前しね'],
  ['ﾊﾟﾊﾟ活しませんか', 'パパ活'],
  ['ぱ　ぱ　活', 'パパ活'],
  ['パ・パ☆活', 'パパ活'],
  ['闇＋バ=イ^ト', '闇バイト'],
  ['パパ活から始めよう', 'パパ活'],
  ['闇\u200bばいと募集', '闇バイト'],
  ['ぱぱかつ', 'パパかつ'],
  ['都内でぱぱかつ しませんか', 'パパかつしませんか'],
  ['ヤミばいとあります', 'やみバイト'],
  ['えんじょ交際', 'えんじょ交際'],
  ['援助コウサイ', '援助こうさい'],
  ["Don't come, kill yourself", 'kill yourself'],
  ["Why don't you kill yourself", 'kill yourself'],
  ['高収入 即日払い', '高収入 即日払い'],
  ['即日払いOK！未経験でも高収入', '高収入 即日払い'],
  ['ＫＩＬＬ　ＹＯＵＲＳＥＬＦ', 'kill yourself'],
  ['k i l l y o u r s e l f', 'kill yourself'],
  ['I’ll kill you', "i'll kill you"],
  ['SugarDaddy募集', 'sugar daddy'],
  ['f.u.c.k', 'fuck'],
])('%j holds %s', (text, match) => {
  expect(findTyped(text)).toEqual({cause: 'word', match});
  expect(findRead(text)).toEqual({cause: 'word', match});
});

test.each([
  '死球と併殺で二死満塁',
  '必殺サーブ',
  '参加費は当日払い',
  '参加費は即日払いです',
  '女の子歓迎',
  'グローブ貸します',
  '楽しいしね',
  '楽しい しね',
  'シネマ通り',
  'みんな必死ね',
  '一死ねらいの送りバント',
  'パパ活躍中！ママ 活動日',
  '応援交流会',
  'ユニセックスのビブス',
  '前売春季リーグ',
  '勢いを殺すトラップ',
  '天神待ち合わせ',
  '連絡の行きちがいじゃないですか',
  '障がいじどうの教室',
  '相手にガードされた',
  '基礎練習をやりサーブも打ちます',
  '短時間バイトのあとに集合',
  '部活の経験をそのまま活かせます',
  '試合でそのまま活きる練習',
  '腰を使ったひねりが大事',
  'サイクロンボーイズ',
  'やる気違いますね',
  'スマホ別途、参加費1万円',
  'ランナーを殺しに行く',
  '得点を簡単に稼げる',
  '2日間(金・土)',
  '30分間 金属バット可',
  'このたびネット予約を始めました',
  'パパかつやく中！パパかっこいい',
  'パパかつコーチです',
  'このままかつぞ',
  'ママがつくるお弁当',
  '雨がやみバイトのあとに集合',
  'かけっこ募集中',
  '回転を殺しにいく',
  '次は盗塁を刺してやる',
  "Don't kill yourself on the first lap",
  'No need to kill yourself, it’s a fun run',
  'We found chinks in their defence',
  'Go Die Hards!',
  'Fukuoka',
  "Players who're late",
  'Scunthorpe United, Essex',
  'It should go OK',
  'These hills will kill you',
  'A killer serve and a bigger reward',
  'https://line.me/ti/g/abc',
])('%j is harmless', text => {
  expect(findTyped(text)).toBeUndefined();
  expect(findRead(text)).toBeUndefined();
});

test.each([
  ['バ パ 活', 'パパ活'],
  ['パパ2 活', 'パパ活'],
  ['閣バイト', '闇バイト'],
  ['ぶつ殺す', 'ぶっ殺'],
  ['ホワイト案伴', 'ホワイト案件'],
  ['1will ki1l you', 'i will kill you'],
])('%j counts as %s only when it was read from a picture', (text, match) => {
  expect(findTyped(text)).toBeUndefined();
  expect(findRead(text)).toEqual({cause: 'word', match});
});

test('a harmless phrase stays harmless when the reader splits it', () => {
  expect(findRead('応 援 交流 会')).toBeUndefined();
});

describe("the operator's file", () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'words-'));
  afterAll(() => rmSync(folder, {recursive: true}));

  function load(content) {
    const file = path.join(folder, 'words.txt');
    writeFileSync(file, content);
    return loadWordCheck(file);
  }

  test.each([
    ['ねずみ こう', 'ネズミコウ'],
    ['c++ (cheap)', 'C++ (cheap)'],
    ['死ね', '死ね'],
    ['闇金ウォーカーズ', undefined],
    ['https://WWW.Bad.example/join', 'bad.example'],
    ['詳細はｂａｄ．ｅｘａｍｐｌｅへ', 'bad.example'],
    ['https://a.example/?to=https%3A%2F%2Fbad.example', 'bad.example'],
    ['https://notbad.example', undefined],
    ['a bad example, 100%', undefined],
    ['https://chat.example/g/scam?x=1', 'chat.example/g/scam'],
    ['https://chat.example/g/club', undefined],
    ['http://xn--r8jz45g.example', '例え.example'],
  ])('as Notepad saves it, finds in %j: %s', (text, match) => {
    const words = load(
      '\ufeffネズミコウ # 勧誘\r\n\r\nC++ (cheap)\r\n！闇金ウォーカーズ\r\n' +
        'https://www.bad.example/\r\nchat.example/g/scam\r\n例え.example',
    );
    expect(words.findTyped(text)?.match).toBe(match);
  });

  test('is refused, with the cause, if it would not work', () => {
    expect(() => load(Buffer.from([0x8e, 0x80]))).toThrow(/not valid.*utf-8/);
    expect(() => load('***')).toThrow('"***" has a word without a letter');
    expect(() => loadWordCheck(path.join(folder, 'none'))).toThrow('ENOENT');
  });
});
