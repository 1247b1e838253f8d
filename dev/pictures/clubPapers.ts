// What clubs really send, all of which must be approved.
import {blank} from './canvas';
import {drawCode} from './drawCode';
import {drawSheet} from './lettering';

const rules = [
  '第12回 区民草野球大会 ルール',
  '1. 試合は7回制、90分を過ぎたら新しい回に入りません。',
  '2. 死球を受けた打者には臨時代走を認めます。',
  '3. 併殺をくずす危険なスライディングは禁止です。',
  '4. 同点のときは一死満塁からタイブレークを行います。',
  '5. 参加費は当日払いで、1チーム5,000円です。',
  '6. グローブは貸し出します。初心者も女の子も歓迎！',
  '7. パパ活躍賞と、応援交流会もあります。',
  'Teams from Fukuoka play their first game at 10:30.',
];

const scores = [
  ['チーム', '1', '2', '3', '4', '5', '計'],
  ['上野', '0', '2', '0', '1', '0', '3'],
  ['Bears', '1', '0', '0', '3', 'X', '4'],
];

export const clubPapers = {
  'a rule sheet': () =>
    drawSheet(
      rules.map(rule => [rule]),
      34,
    ),
  'a scoreboard': () => drawSheet(scores, 48),
  "a club's LINE code": async () =>
    drawCode(
      'https://line.me/ti/g/UenoPandas',
      400,
      await blank(8, 6, '#06c755').png().toBuffer(),
      0,
    ),
} satisfies Record<string, () => Promise<Buffer>>;
