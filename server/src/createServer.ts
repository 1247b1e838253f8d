import type {Express} from 'express';
import type pg from 'pg';
import {mountAccounts} from './features/accounts/router';
import {mountAnnouncements} from './features/announcements/router';
import {mountAppAssociation} from './features/appAssociation/router';
import {mountAttendance} from './features/attendance/router';
import {mountChat} from './features/chat/router';
import {mountDiscovery} from './features/discovery/router';
import {mountEvents} from './features/events/router';
import {mountFavourites} from './features/favourites/router';
import {mountImages} from './features/images/router';
import {mountLinks} from './features/links/router';
import {mountNotificationMail} from './features/notificationMail/router';
import {mountNotifications} from './features/notifications/router';
import {mountSessions} from './features/sessions/router';
import {mountScorekeepers} from './features/scorekeepers/router';
import {mountSpectators} from './features/spectators/router';
import {mountTeams} from './features/teams/router';
import {mountTournaments} from './features/tournaments/router';
import {mountVenues} from './features/venues/router';
import {createAuthenticator} from './features/sessions/service';
import {mountVisibility} from './features/visibility/changes';
import type {Context} from './platform/context';
import {createDatabase} from './platform/database/database';
import {migrate} from './platform/database/migrate';
import {createApi} from './platform/http/api';
import {createApp} from './platform/http/app';
import {createJobs} from './platform/jobs';
import {createRooms} from './platform/realtime/rooms';
import {createSockets, type SocketServer} from './platform/realtime/sockets';
import {createTopics} from './platform/realtime/topics';
import {createVault, type Keys} from './platform/vault';
import {mountAbout} from './features/about/router';
import {mountBadges} from './features/badges/router';
import {mountReports} from './features/reports/router';
import {mountBlocking} from './workflows/blocking';
import {checkKeys} from './workflows/keyCheck';
import {mountLeaving} from './workflows/leaving';
import {mountModeration} from './workflows/moderation';
import {mountTeamWorkflows} from './workflows/teams';

const features = [
  mountAbout,
  mountAccounts,
  mountAnnouncements,
  mountAppAssociation,
  mountAttendance,
  mountBadges,
  mountChat,
  mountDiscovery,
  mountEvents,
  mountFavourites,
  mountImages,
  mountLinks,
  mountNotificationMail,
  mountNotifications,
  mountReports,
  mountSessions,
  mountScorekeepers,
  mountSpectators,
  mountTeams,
  mountTournaments,
  mountVenues,
  mountVisibility,
];
const workflows = [
  mountBlocking,
  mountLeaving,
  mountModeration,
  mountTeamWorkflows,
];

export interface ServerParts extends Omit<Context, 'db' | 'vault'> {
  pool: pg.Pool;
  keys: Keys;
}

/** The entry point hands `app` and `io` an HTTP server to answer on. */
export interface HitoaseServer {
  app: Express;
  io: SocketServer;
  context: Context;
  /** Runs the work that is otherwise done once a minute. */
  sweep(): Promise<void>;
  /** Lets requests and jobs under way finish. The pool stays open. */
  close(): Promise<void>;
}

export async function createServer({
  pool,
  keys,
  ...parts
}: ServerParts): Promise<HitoaseServer> {
  const context: Context = {
    ...parts,
    db: createDatabase(pool, parts.clock),
    vault: createVault(keys, parts.log),
  };
  const auth = createAuthenticator(context);
  const api = createApi(context, auth);
  const sockets = createSockets(context, auth);
  const topics = createTopics(pool, context.log);
  const rooms = createRooms(context.db, sockets, topics, auth);
  const jobs = createJobs(pool, context);
  for (const mount of [...features, ...workflows]) {
    mount({context, api, sockets, rooms, topics, jobs});
  }

  await migrate(pool, context.log);
  await checkKeys(context, keys);
  await topics.start();
  await jobs.start();

  return {
    app: createApp(context, api.router),
    io: sockets.io,
    context,
    sweep: () => jobs.sweep(),
    async close() {
      await sockets.io.close();
      await Promise.all([jobs.stop(), topics.stop()]);
    },
  };
}
