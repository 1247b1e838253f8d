import {splitAtLinks, toUrl} from './webLinks';

const WIKI = 'https://ja.wikipedia.org/wiki/';

test.each([
  [['集合は', 'https://maps.example/@35.6,139.6,17z?q=a%20b', 'です。']],
  [['See (', 'http://a.example/x', '), ', 'https://b.example/y_(z)', '.']],
  [
    [
      '',
      'https://a.example/x',
      'と',
      'https://b.example/?u=https://c.example',
      '',
    ],
  ],
  [['tel:110 javascript:go() hitoase://events example.com https://']],
])('only web addresses are cut out of %j', parts => {
  expect(splitAtLinks(parts.join(''))).toEqual(parts);
});

test.each([
  [`${WIKI}フットサル`, ''],
  [`${WIKI}フットサル`, 'を見て'],
  [`${WIKI}綱引き#日本の競技`, 'が詳しいです'],
  [`${WIKI}FC東京_(バレーボール)`, '。'],
  [`${WIKI}セントラル・リーグ`, '・・・'],
  ['https://maps.example/?q=駒沢公園+体育館&z=17', 'に集合'],
  ['https://maps.example/place/駒沢公園/@35.6,139.6', 'です'],
  ['https://example.jp/tag/フットサル', ''],
  ['https://example.jp/tag/フットサル', 'です！'],
  ['https://example.jp/my-site/競技上の注意', ''],
  ['https://example.jp/my-site/競技上の注意', 'を読んでください'],
  ['https://example.jp/お知らせ', '😀'],
  ['https://example.jp/2027年度/第3回大会のご案内.pdf', 'です'],
  ['https://example.jp/place/緑が丘公園/', 'に1/10集合'],
  [`${WIKI}緑が丘`, ''],
  [`${WIKI}自由が丘駅`, 'に集合'],
  ['https://example.jp/緑が丘', ''],
  ['https://example.jp/当クラブについて', ''],
  ['https://example.jp/申込はこちら', ''],
  ['https://example.jp/申込はこちら', ' を見て'],
  ['https://example.jp/club/事務局からのお知らせ', '。'],
  ['https://example.jp/はじめての方へ', ''],
  ['https://example.jp/はじめに', ''],
  ['https://example.jp/フットサルとは', ''],
  ['https://example.jp/tag/フットサル', 'を見て申し込み'],
  ['https://example.jp/abc/', 'はこちら'],
  ['https://example.jp/abc', '申込はこちら'],
  ['https://example.jp/news/クラブだより', 'を見て'],
  ['https://example.jp/tag/フットサル', 'について教えて'],
  ['https://example.jp/abc/', 'について'],
  [`${WIKI}とどろきアリーナ`, 'に集合'],
  ['https://maps.example/maps/search/にかほ市', 'で'],
  ['https://maps.example/?api=1&query=とどろきアリーナ', ''],
  [
    'https://maps.example/maps/place/〒154-0013+駒沢公園１−１/@35.6,139.6',
    'に集合',
  ],
  [
    'https://maps.example/maps/dir/渋谷駅/東平尾公園（博多の森）/@35.6,139.6',
    '',
  ],
  ['https://example.com/p/?igsh=YWI=', 'とか見て'],
  [`${WIKI}宝が池公園`, 'が会場'],
  [`${WIKI}体育館`, 'が池袋にあります'],
  [`${WIKI}風が強く吹いている_(映画)`, 'を見て'],
  [`${WIKI}千と千尋の神隠し`, ''],
  [`${WIKI}スポーツと健康#歴史`, ''],
  [`${WIKI}フットサル`, 'と同様'],
  [`${WIKI}フットサル`, 'と地図を見て'],
  [`${WIKI}走り高跳び`, 'です'],
  ['https://example.jp/sports/施設を予約する/', 'から'],
  ['https://example.jp/sports/大会に参加する?page=2', ''],
  ['https://example.jp/files/体育館を利用される方へ.pdf', 'を見て'],
  ['https://example.jp/files/参加にあたって_改訂版.pdf', ''],
  ['https://example.jp/tag/フットサル', 'を見て申込書.pdfを提出'],
  ['https://example.jp/tag/フットサル', 'を確認し参加/不参加を教えて'],
  ['https://example.fr/wiki/Équipe', ', merci'],
  ['https://example.jp/abc', 'を見て'],
  ['https://example.jp/abc', 'に1/10集合'],
  ['https://example.com/owls/', 'フォローお願いします'],
  ['https://example.com/a?t=YQ==', '参照'],
  ['https://example.com/a', '参照'],
  ['https://example.com/a/', 'よろしく'],
  ['https://example.com/', '集合は9時'],
  ['https://example.com', '日本.jp/a/大会'],
  ['https://bank.example', '@other.example/'],
  ['https://bank.example', '。other.example/'],
])('%s ends before "%s"', (link, rest) => {
  expect(splitAtLinks(link + rest)).toEqual(['', link, rest]);
});

test('a link is encoded once', () => {
  expect(toUrl(`${WIKI}a%20柔`)).toBe(`${WIKI}a%20%E6%9F%94`);
});
