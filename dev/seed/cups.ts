import {usualRules} from '@hitoase/contract/competition/sportRules';
import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import type {People} from './people';
import type {SeededTeam} from './teams';
import {
  startTournament,
  host,
  hoursAfter,
  komazawa,
  playingHours,
  sumida,
} from './tournaments';

export const FUTSAL_CUP = '世田谷ワンデーカップ';
const FUTSAL_GUESTS = [
  '経堂キッカーズ',
  '三茶ベアーズ',
  '世田谷フットサルクラブA',
  '世田谷フットサルクラブB',
  '梅丘ホークス',
  '駒大OB',
];
const PAIRS = [
  '高橋・中村',
  '佐藤・鈴木',
  '伊藤・山本',
  '小林・加藤',
  '吉田・松本',
  '井上・木村',
];

/** A futsal cup and a badminton day, with guests and groups. `play` starts them. */
export async function hostCups(
  {aki, yui}: People,
  teams: SeededTeam[],
): Promise<{play(): Promise<void>}> {
  const {startsAt, resumesAt} = playingHours();
  const day = {
    format: 'league',
    startsAt,
    endsAt: hoursAfter(resumesAt, 3),
  } as const;

  const futsal = await host({
    ...komazawa,
    ...day,
    name: FUTSAL_CUP,
    sport: 'futsal',
    maxTeams: 8,
    rules: {
      ...usualRules.futsal,
      groups: 2,
      playoffs: [{format: 'knockout', size: 4}],
      thirdPlace: true,
    },
    feeYen: 12_000,
    levelNote: 'エンジョイ〜中級',
    description:
      '7分ハーフ、各チーム3試合以上。\n室内シューズとビブスをご持参ください。参加費は当日受付でお支払いください。',
    organiser: aki,
    entrants: teams.filter(({sport}) => sport === 'futsal').slice(0, 2),
    accepted: 2,
  });
  await aki.call(routes.addGuests, {id: futsal, names: FUTSAL_GUESTS});

  const badminton = await host({
    ...sumida,
    ...day,
    name: 'すみだダブルス交流会',
    sport: 'badminton',
    maxTeams: 6,
    rules: {
      ...usualRules.badminton,
      groups: 2,
      playoffs: [2, 2, 2].map(size => ({format: 'knockout', size})),
    },
    feeYen: 2000,
    organiser: yui,
    entrants: [],
    accepted: 0,
  });
  await yui.call(routes.addGuests, {id: badminton, names: PAIRS});

  return {
    async play() {
      await startTournament(
        yui,
        badminton,
        resumesAt,
        '21-17,21-15 18-21,21-19,21-12 14-21,20-22',
      );
      await startTournament(
        aki,
        futsal,
        resumesAt,
        '3-1 1-1 2-0 0-1 2-1 0-3 2-2 4-1',
      );
    },
  };
}
