import {checkNames, parseNameList} from './nameList';

const namesIn = list => parseNameList(list).map(({name}) => name);

test.each([
  'Ants\n高橋・中村\n1st Street',
  '\ufeffAnts\r\n\r\n高橋・中村\r\n1st Street\r\n',
  '1. Ants\n2. 高橋・中村\n3. 1st Street',
  '1.Ants\n2.高橋・中村\n3.1st Street',
  '1・Ants\n2・高橋・中村\n3・ 1st Street',
  '〇Ants\n◎高橋・中村\n⚫️1st Street',
  '1 Ants\n2 高橋・中村\n3 1st Street',
  '１．Ants\n２）高橋・中村\n（３）1st Street',
  '①Ants\n② 高橋・中村\n3️⃣1st Street',
  'No.1 Ants\nNo.2 高橋・中村\n#3 1st Street',
  '・Ants\n● 高橋・中村\n- 1st Street',
  '　Ants　\n\n\t\n　高橋・中村\n1st　Street',
  '1\tAnts\t\r\n2\t高橋・中村\t\r\n7\t1st Street\t\r\n8\t\t\r\n',
])('%j gives the three names', list =>
  expect(namesIn(list)).toEqual(['Ants', '高橋・中村', '1st Street']),
);

test('a name that starts with a number stays whole', () => {
  const names = [
    '3 Amigos',
    '1.5軍',
    '100% FC',
    '1年A組',
    '2年B組',
    '1・2年生',
    '2・3年生',
    '3x3 Kings',
    '3-2クラス',
    '1860',
    '★Stars★',
  ];

  expect(namesIn(names.join('\n'))).toEqual(names);
});

test('each name that can’t be added is named by its line', () => {
  const list = `Ants\n\nＡＮＴＳ\nBe es\n${'x'.repeat(31)}\nCats\nDogs`;

  expect(checkNames(parseNameList(list), ['Bees'], 2)).toMatchObject([
    {line: 1, name: 'Ants'},
    {line: 3, problem: 'name-repeated'},
    {line: 4, problem: 'name-repeated'},
    {line: 5, issue: 'tooLong:30'},
    {line: 6, name: 'Cats'},
    {line: 7, problem: 'no-place-left'},
  ]);
});
