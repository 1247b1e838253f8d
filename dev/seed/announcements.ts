import {announcementRoutes} from '@hitoase/contract/announcements';
import {eventRoutes, isGoingAhead} from '@hitoase/contract/events';
import {FUTSAL_CUP} from './cups';
import type {People} from './people';

/** Posts an announcement in Aki's next game, and one by Aki in her running cup. */
export async function seedAnnouncements(people: People): Promise<void> {
  const {aki} = people;
  const {items} = await aki.call(eventRoutes.schedule, {});
  const game = items.find(
    event => event.myEntry && event.hostId !== aki.id && isGoingAhead(event),
  );
  const cup = items.find(({title}) => title === FUTSAL_CUP);

  for (const [event, text] of [
    [game, '正面入口が工事中のため、東側の入口に集合してください。'],
    [cup, '決勝トーナメントは、予選終了の15分後に始めます。'],
  ] as const) {
    const host = Object.values(people).find(({id}) => id === event?.hostId);
    if (event && host) {
      await host.call(announcementRoutes.create, {id: event.id, text});
    }
  }
}
