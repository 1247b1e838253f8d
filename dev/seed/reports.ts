import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {reportRoutes} from '@hitoase/contract/reports';
import {teamRoutes} from '@hitoase/contract/teams';
import {subMinutes} from 'date-fns';
import type {DevServer} from '../server/startDevServer';
import {signUpAt} from '../signUpAt';
import {reply} from './chats';
import {uploadFlaggedFlyer} from './flyer';
import type {People} from './people';

/** A salesman, and the reports that he earns: one overdue and one due soon. */
export async function seedReports(
  server: DevServer,
  {hana, takumi, emma}: People,
): Promise<void> {
  const {url, clock} = server;
  const goBack = (hours: number): void =>
    clock.set(subMinutes(Date.now(), hours * 60));

  goBack(30);
  const salesman = await signUpAt(url, 'Coach Max', {
    email: 'max@example.com',
    region: 'osaka',
  });
  const day = shiftDay(japanDay(Date.now()), 12);
  const event = await salesman.call(eventRoutes.create, {
    title: 'Easy run + money seminar',
    sport: 'running',
    startsAt: atJapanTime(day, '09:00').toISOString(),
    endsAt: atJapanTime(day, '12:00').toISOString(),
    venueName: '大阪城公園',
    lat: 34.6873,
    lng: 135.5262,
    region: 'osaka',
    photoIds: [await uploadFlaggedFlyer(server, salesman)],
    feeYen: 9800,
    capacity: 30,
    genderCondition: 'any',
    description:
      'A ten-minute jog, then my method for doubling your savings in a month. Bring your bank card.',
  });
  const {id} = await emma.call(chatRoutes.openDirect, {eventId: event.id});
  await reply(
    url,
    salesman,
    id,
    '先に9,800円を振り込んでください。友達を3人紹介すれば半額にします！',
  );
  const {items} = await emma.call(chatRoutes.messages, {id});
  const team = await salesman.call(teamRoutes.create, {
    name: '儲かるランニング部',
    sport: 'running',
  });
  const ids = {
    team: team.id,
    event: event.id,
    user: salesman.id,
    message: String(items[0]?.id),
  };

  for (const [hoursAgo, reporter, targetType, reason, note] of [
    [25.3, emma, 'message', 'fraud', 'I only asked about the route.'],
    [21.6, hana, 'user', 'spam', '公園でも参加者を勧誘していました。'],
    [5.2, takumi, 'event', 'fraud', 'ランニングではなく投資の勧誘です。'],
    [2.4, emma, 'team', 'spam', null],
    [0.7, hana, 'event', 'spam', null],
  ] as const) {
    goBack(hoursAgo);
    const targetId = ids[targetType];
    await reporter.call(reportRoutes.create, {
      targetType,
      targetId,
      reason,
      note,
    });
  }
}
