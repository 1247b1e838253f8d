import {eventRoutes, type EventFields} from '@hitoase/contract/events';
import {
  atJapanTime,
  inJapan,
  japanDay,
  shiftDay,
} from '@hitoase/contract/japanTime';
import {recruitingRoutes} from '@hitoase/contract/recruiting';
import {teamRoutes} from '@hitoase/contract/teams';
import type {People} from './people';
import type {SeededTeam} from './teams';

const introductions: Partial<Record<string, string>> = {
  'Kichijoji United':
    'Mixed futsal on weekend mornings. Half of us started as adults.',
  下北沢キッカーズ:
    '20〜40代の社会人チームです。月2回、平日の夜に蹴っています。',
  みなとみらいFC: '横浜で活動しています。ブランクのある方も大歓迎！',
  'Nakano Owls':
    'We are two players short of a full bench. Come and try a session.',
};

function nextWeekOn(
  weekday: number,
  from: string,
  to: string,
): Pick<EventFields, 'startsAt' | 'endsAt'> {
  const day = shiftDay(
    japanDay(Date.now()),
    7 + weekday - inJapan(Date.now()).getDay(),
  );
  return {
    startsAt: atJapanTime(day, from).toISOString(),
    endsAt: atJapanTime(day, to).toISOString(),
  };
}

/** Some teams to find, and Aki's own circle with its Tuesdays and someone who asks to join. */
export async function seedCircles(
  people: People,
  teams: SeededTeam[],
): Promise<void> {
  for (const {id, name, owner} of teams) {
    const about = introductions[name];
    if (about) {
      await owner.call(teamRoutes.update, {
        id,
        about,
        recruiting: true,
        region: owner.region,
      });
    }
  }

  const {aki, ren, hana, misaki, lucas, emma, takumi} = people;
  const {id} = await aki.call(teamRoutes.create, {
    name: 'Tuesday Shuttles',
    sport: 'badminton',
    recruiting: true,
    region: 'tokyo',
    about:
      'Doubles every Tuesday after work. All levels are welcome, and we lend rackets.',
  });
  for (const member of [ren, hana, misaki, lucas, emma]) {
    await member.call(recruitingRoutes.request, {id});
    await aki.call(recruitingRoutes.accept, {id, userId: member.id});
  }
  await takumi.call(recruitingRoutes.request, {id});

  const atTheGym = {
    hostTeamId: id,
    sport: 'badminton',
    venueName: 'Komazawa Gymnasium',
    lat: 35.6247,
    lng: 139.6606,
    region: 'tokyo',
    feeYen: 500,
    capacity: 12,
    genderCondition: 'any',
    description: 'Bring indoor shoes. Shuttles are included.',
  } as const;
  const practice = await aki.call(eventRoutes.create, {
    ...atTheGym,
    ...nextWeekOn(2, '19:00', '21:00'),
    title: 'Tuesday practice',
    membersOnly: true,
    repeatWeeks: 8,
  });
  for (const member of [ren, hana, lucas]) {
    await member.call(eventRoutes.join, {id: practice.id});
  }
  await aki.call(eventRoutes.create, {
    ...atTheGym,
    ...nextWeekOn(6, '10:00', '12:00'),
    title: 'Open morning for newcomers',
    beginnersWelcome: true,
  });
}
