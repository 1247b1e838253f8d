import {announcementRoutes} from '@hitoase/contract/announcements';
import type {Platform} from '../../platform/platform';
import {selectAudience} from './queries';
import {
  announcementPosted,
  listAnnouncements,
  postAnnouncement,
  readAnnouncement,
} from './service';

export function mountAnnouncements(platform: Platform): void {
  const {context, api, topics, rooms, sockets} = platform;

  api.serve(announcementRoutes.list, ({viewer, input}) =>
    listAnnouncements(context, viewer, input),
  );
  api.serve(announcementRoutes.create, ({viewer, input}) =>
    postAnnouncement(context, viewer, input),
  );

  topics.on(announcementPosted, async ({id, tournamentId}) => {
    const announcement = await readAnnouncement(context, id);
    if (tournamentId) {
      const room = {type: 'tournament', id: tournamentId} as const;
      rooms.emit(room, 'announcement:new', announcement);
    } else {
      // Sent to each user, because the event's room also has people who haven't entered.
      const audience = await selectAudience(context.db, announcement.eventId);
      sockets.emitToUsers(audience, 'announcement:new', announcement);
    }
  });
}
