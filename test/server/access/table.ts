import {randomUUID} from 'node:crypto';
import {japanDay} from '@hitoase/contract/japanTime';
import {monthOf} from '@hitoase/contract/months';
import {PASSWORD} from '../../../dev/seed/people';
import {eventForm} from '../../harness/events';
import {FAVOURITE} from './scene';

// Outcomes are in this order: signed out, unrelated, blocked, removed, suspended.
export const OK = 'ok';
const alike = outcome => Array(5).fill(outcome);
const signedIn = (...three) => [401, ...three, 403];
const PUBLIC = alike(OK);
const ANY_USER = signedIn(OK, OK, OK);
const UNLESS_BLOCKED = signedIn(OK, 404, OK);
const HOST_ONLY = signedIn(403, 404, 403);
const TEAM_ONLY = signedIn(404, OK, 404);
const OWNER_ONLY = signedIn(404, 403, 404);
const UNSEEN = signedIn(404, 404, 404);
const TO_SIGN_IN = alike(303);

/** Rows of a call, its outcomes, and its input, which may depend on the caller. */
export function callsOn(scene) {
  const {owner, member, rooms, message, photo, chatPhoto, cup, openCup} = scene;
  const {startsAt} = scene.event;
  const {token} = scene.team;
  const event = {id: scene.event.id, userId: member.id};
  const team = {id: scene.team.id, userId: member.id};
  const circle = {...team, id: scene.circle.id};
  const practice = {id: scene.practice.id};
  const chat = {id: scene.team.conversationId, muted: true, seq: 1};
  const direct = {...chat, id: scene.direct.id};
  const [entry, drawnEntry] = [openCup.teams.A, cup.teams.A];
  const match = {id: scene.match.id, version: scene.match.version};
  const form = eventForm({
    name: 'Cup',
    venue: 'Park',
    format: 'league',
    maxTeams: 4,
  });
  const reportOf = (targetType, {id}) => ({
    targetType,
    targetId: id,
    reason: 'spam',
  });
  const messageTo = ({id}) => ({
    conversationId: id,
    clientId: randomUUID(),
    text: 'Hello',
  });
  const stranger = () => ({
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    nickname: 'New',
    region: 'tokyo',
    code: '00000000',
  });

  return [
    ['GET /', alike(302)],
    ['GET /health', PUBLIC],
    ['GET /assets/theme.css', PUBLIC],
    ['GET /about/rules', PUBLIC],
    ['GET /about/child-safety', PUBLIC],
    ['GET /about/privacy', PUBLIC],
    ['GET /about/contact', PUBLIC],
    ['GET /about/credits', PUBLIC],
    ['GET /delete-account', PUBLIC],
    ['POST /delete-account', alike(400)],
    ['GET /open/{*parts}', PUBLIC, {parts: `events/${event.id}`}],
    ['GET /watch/:token', alike(404), {token: cup.id}],
    ['GET /watch/:token/screen', alike(404), {token: cup.id}],

    ['POST /auth/signup', PUBLIC, stranger],
    [
      'POST /auth/login',
      ANY_USER,
      ({email = 'no@example.com'}) => ({email, password: PASSWORD}),
    ],
    [
      'POST /auth/refresh',
      alike(401),
      {refreshToken: owner.tokens.accessToken},
    ],
    ['POST /auth/revoke', PUBLIC, {refreshToken: owner.tokens.accessToken}],
    ['POST /auth/reset', PUBLIC, stranger],
    ['POST /auth/reset/confirm', alike(400), stranger],
    ['GET /me', ANY_USER],
    ['PATCH /me', UNSEEN, {avatarId: photo.id}],
    ['DELETE /me', signedIn(403, 403, 403), {password: 'not-my-password'}],
    ['GET /me/deletion', ANY_USER],
    [
      'POST /me/password',
      signedIn(403, 403, 403),
      {currentPassword: 'not-mine', password: PASSWORD},
    ],
    ['POST /me/email/code', ANY_USER],
    ['POST /me/email/change', ANY_USER, stranger],
    ['PUT /me/email', signedIn(400, 400, 400), stranger],
    ['POST /me/visits', ANY_USER],
    ['GET /me/badges', ANY_USER],
    ['POST /me/badges/:code/seen', ANY_USER, {code: 'pioneer'}],
    ['POST /me/devices', ANY_USER, {token: 'phone', platform: 'ios'}],
    ['GET /me/notifications', ANY_USER],
    ['GET /me/notifications/unread', ANY_USER],
    ['POST /me/notifications/read', ANY_USER, {until: startsAt}],
    ['GET /me/notifications/:id', UNSEEN, scene.notification],
    ['POST /me/notifications/:id/read', ANY_USER, scene.notification],
    ['GET /me/notification-settings', ANY_USER],
    [
      'PUT /me/notification-settings/:kind',
      ANY_USER,
      {kind: 'message', muted: false},
    ],
    ['PUT /me/notification-mail', ANY_USER, {wantsMail: true}],
    [
      'GET /unsubscribe/:userId/:signature',
      alike(404),
      {userId: owner.id, signature: '0'.repeat(64)},
    ],
    [
      'POST /unsubscribe/:userId/:signature',
      alike(404),
      {userId: owner.id, signature: '0'.repeat(64)},
    ],
    ['GET /me/favourites', ANY_USER],
    ['POST /me/favourites', ANY_USER, FAVOURITE],
    ['PATCH /me/favourites/:id', UNSEEN, scene.favourite],
    ['DELETE /me/favourites/:id', UNSEEN, scene.favourite],
    ['GET /me/blocks', ANY_USER],
    ['DELETE /me/blocks/:userId', ANY_USER, {userId: owner.id}],
    ['PUT /me/blocks/:userId', UNSEEN, {userId: randomUUID()}],
    ['POST /reports', UNLESS_BLOCKED, reportOf('event', event)],
    ['POST /reports', UNLESS_BLOCKED, reportOf('user', owner)],
    ['POST /reports', TEAM_ONLY, reportOf('message', message)],
    ['POST /reports', UNSEEN, reportOf('image', chatPhoto)],

    ['POST /media', signedIn(400, 400, 400)],
    ['GET /media/:id', UNLESS_BLOCKED, {id: photo.id}],
    ['GET /media/:id', UNSEEN, {id: chatPhoto.id}],
    [
      'GET /media/:id/:size',
      alike(404),
      ({id = member.id}) => ({
        ...Object.fromEntries(new URL(photo.url).searchParams),
        id: photo.id,
        size: 'full',
        viewer: id,
      }),
    ],

    ['GET /venues', ANY_USER],
    ['GET /venues/region', ANY_USER, {lat: 35, lng: 139}],
    ['GET /events', ANY_USER],
    ['GET /calendar', ANY_USER, {month: monthOf(japanDay(startsAt))}],
    ['GET /map', ANY_USER, {area: '139,35,140,36'}],
    ['GET /hosts/:id', UNLESS_BLOCKED, {id: owner.id}],
    ['GET /me/schedule', ANY_USER],
    ['POST /events', ANY_USER, form],
    ['POST /events', signedIn(403, 403, 403), {...form, hostTeamId: team.id}],
    ['GET /events/:id', UNLESS_BLOCKED, event],
    ['PATCH /events/:id', HOST_ONLY, event],
    ['POST /events/:id/cancel', HOST_ONLY, event],
    ['PUT /events/:id/entry', signedIn(OK, 404, 403), event],
    ['DELETE /events/:id/entry', UNLESS_BLOCKED, event],
    ['GET /events/:id/entrants', UNLESS_BLOCKED, event],
    ['GET /events/:id/entrants', HOST_ONLY, {...event, status: 'waitlisted'}],
    ['DELETE /events/:id/entrants/:userId', HOST_ONLY, event],
    ['POST /events/:id/entrants/:userId/cancel', HOST_ONLY, event],
    ['GET /events/:id/attendance', HOST_ONLY, event],
    ['PATCH /events/:id/attendance/:userId', HOST_ONLY, {...event, paid: true}],
    ['GET /events/:id/announcements', signedIn(403, 404, 403), event],
    ['GET /events/:id/announcements', UNLESS_BLOCKED, {id: cup.eventId}],
    ['POST /events/:id/announcements', HOST_ONLY, {...event, text: 'Hello'}],

    ['POST /tournaments', ANY_USER, form],
    ['GET /live-tournaments', ANY_USER],
    ['GET /teams/:id/tournaments', ANY_USER, {id: drawnEntry.teamId}],
    ['GET /tournaments/:id', UNLESS_BLOCKED, drawnEntry],
    ['PATCH /tournaments/:id', HOST_ONLY, entry],
    ['POST /tournaments/:id/cancel', HOST_ONLY, entry],
    [
      'POST /tournaments/:id/entries',
      UNLESS_BLOCKED,
      ({ownTeam}) => ({...entry, teamId: ownTeam.id}),
    ],
    ['POST /tournaments/:id/entries', HOST_ONLY, {...entry, teamId: team.id}],
    [
      'PATCH /tournaments/:id/entries/:entryId',
      HOST_ONLY,
      {...entry, status: 'accepted'},
    ],
    ['DELETE /tournaments/:id/entries/:entryId', HOST_ONLY, entry],
    ['PUT /tournaments/:id/entries/:entryId/withdrawal', HOST_ONLY, drawnEntry],
    [
      'DELETE /tournaments/:id/entries/:entryId/withdrawal',
      HOST_ONLY,
      drawnEntry,
    ],
    ['POST /tournaments/:id/guests', HOST_ONLY, {...entry, names: ['Ants']}],
    [
      'PATCH /tournaments/:id/guests/:entryId',
      HOST_ONLY,
      {...entry, name: 'Ants'},
    ],
    ['PUT /tournaments/:id/seeds', HOST_ONLY, {...entry, teamIds: []}],
    ['PUT /tournaments/:id/tie-order', HOST_ONLY, {...drawnEntry, teamIds: []}],
    ['POST /tournaments/:id/playoffs', HOST_ONLY, drawnEntry],
    ['POST /tournaments/:id/finish', HOST_ONLY, drawnEntry],
    ['DELETE /tournaments/:id/finish', HOST_ONLY, drawnEntry],
    ['POST /tournaments/:id/fixtures', HOST_ONLY, entry],
    ['DELETE /tournaments/:id/fixtures', HOST_ONLY, drawnEntry],
    [
      'PUT /tournaments/:id/timetable',
      HOST_ONLY,
      {...drawnEntry, startsAt, matchMinutes: 20, courts: 1},
    ],
    ['PUT /tournaments/:id/spectator-link', HOST_ONLY, drawnEntry],
    ['DELETE /tournaments/:id/spectator-link', HOST_ONLY, drawnEntry],
    ['GET /matches/:id/history', UNLESS_BLOCKED, match],
    [
      'PUT /matches/:id/result',
      HOST_ONLY,
      {...match, homeScore: 1, awayScore: 0},
    ],
    [
      'PUT /matches/:id/live',
      HOST_ONLY,
      {...match, tick: 1, homeScore: 1, awayScore: 0},
    ],
    ['DELETE /matches/:id/live', HOST_ONLY, match],
    ['GET /tournaments/:id/scorekeepers', HOST_ONLY, drawnEntry],
    ['POST /tournaments/:id/scorekeeper-link', HOST_ONLY, drawnEntry],
    ['DELETE /tournaments/:id/scorekeeper-link', HOST_ONLY, drawnEntry],
    [
      'DELETE /tournaments/:id/scorekeepers/:userId',
      HOST_ONLY,
      {...drawnEntry, userId: scene.owner.id},
    ],
    ['GET /scorekeeper-invites', UNLESS_BLOCKED, scene.scorekeeperLink],
    ['POST /tournaments/scorekeepers', UNLESS_BLOCKED, scene.scorekeeperLink],
    ['DELETE /matches/:id/result', HOST_ONLY, match],
    [
      'PUT /matches/:id/walkover',
      HOST_ONLY,
      {...match, winnerTeamId: drawnEntry.teamId},
    ],
    ['PUT /matches/:id/delay', HOST_ONLY, {...match, startsAt}],
    ['PUT /matches/:id/slot', HOST_ONLY, {...match, startsAt, court: 1}],

    ['POST /teams', ANY_USER, form],
    ['GET /me/teams', ANY_USER],
    ['GET /teams/:id', TEAM_ONLY, team],
    ['PATCH /teams/:id', OWNER_ONLY, team],
    ['DELETE /teams/:id', OWNER_ONLY, team],
    ['DELETE /teams/:id/members/:userId', OWNER_ONLY, team],
    ['PUT /teams/:id/owner', OWNER_ONLY, team],
    ['GET /teams/:id/candidates', OWNER_ONLY, {...team, q: 'Oli'}],
    [
      'GET /teams/:id/candidates',
      ANY_USER,
      ({ownTeam}) => ({id: ownTeam.id, q: 'Oli'}),
    ],
    ['GET /teams/:id/invites', OWNER_ONLY, team],
    ['PUT /teams/:id/invites/:userId', OWNER_ONLY, team],
    [
      'PUT /teams/:id/invites/:userId',
      UNLESS_BLOCKED,
      ({ownTeam}) => ({id: ownTeam.id, userId: owner.id}),
    ],
    ['DELETE /teams/:id/invites/:userId', OWNER_ONLY, team],
    ['POST /teams/:id/invite-link', OWNER_ONLY, team],
    ['DELETE /teams/:id/invite-link', OWNER_ONLY, team],
    ['GET /me/team-invites', ANY_USER],
    ['GET /team-invites', UNLESS_BLOCKED, {token}],
    ['POST /teams/:id/members', UNSEEN, team],

    ['GET /teams', ANY_USER],
    ['GET /teams/:id/public', UNLESS_BLOCKED, circle],
    ['GET /teams/:id/public', UNSEEN, team],
    ['GET /teams/:id/events', ANY_USER, circle],
    ['GET /teams/:id/events', TEAM_ONLY, team],
    ['POST /teams/:id/requests', signedIn(OK, 404, 403), circle],
    ['POST /teams/:id/requests', UNSEEN, team],
    ['GET /teams/:id/requests', OWNER_ONLY, circle],
    ['POST /teams/:id/requests/:userId/accept', OWNER_ONLY, circle],
    ['DELETE /teams/:id/requests/:userId', OWNER_ONLY, circle],
    ['POST /conversations', UNLESS_BLOCKED, {teamId: circle.id}],
    ['POST /conversations', UNSEEN, {teamId: team.id}],
    ['POST /conversations', UNSEEN, {teamId: circle.id, userId: member.id}],
    ['GET /events/:id/missing-members', HOST_ONLY, event],
    ['GET /events/:id/missing-members', UNSEEN, practice],
    ['GET /events/:id', UNSEEN, practice],
    ['PUT /events/:id/entry', UNSEEN, practice],
    ['EMIT room:join', UNSEEN, {type: 'event', ...practice}],

    ['GET /conversations', ANY_USER],
    ['GET /me/messages/unread', ANY_USER],
    ['GET /me/messages/vanished', ANY_USER],
    ['POST /conversations', UNLESS_BLOCKED, {eventId: event.id}],
    ['POST /conversations', UNSEEN, {eventId: event.id, userId: member.id}],
    ...[
      'GET /conversations/:id',
      'PATCH /conversations/:id',
      'POST /conversations/:id/read',
      'GET /conversations/:id/messages',
    ].flatMap(call => [
      [call, TEAM_ONLY, chat],
      [call, UNSEEN, direct],
    ]),

    ['EMIT room:join', UNLESS_BLOCKED, rooms.event],
    ['EMIT room:join', UNLESS_BLOCKED, rooms.tournament],
    ['EMIT room:join', TEAM_ONLY, rooms.teamChat],
    ['EMIT room:join', UNSEEN, rooms.directChat],
    ['EMIT room:leave', ANY_USER, rooms.directChat],
    ['EMIT message:send', TEAM_ONLY, messageTo(chat)],
    ['EMIT message:send', UNSEEN, messageTo(direct)],

    ['GET /console/', alike(302)],
    ['GET /console/sign-in', PUBLIC],
    ['GET /console/reports', TO_SIGN_IN],
    ['GET /console/reports/:id', TO_SIGN_IN, event],
    ['GET /console/flagged', TO_SIGN_IN],
    ['GET /console/approved', TO_SIGN_IN],
    ['GET /console/users', TO_SIGN_IN],
    ['GET /console/users/:id', TO_SIGN_IN, event],
    ['GET /console/audit', TO_SIGN_IN],
    ['GET /console/images/:id/:size', alike(404), {id: photo.id, size: 'full'}],
    [
      'POST /console/sign-in',
      signedIn(403, 403, 403),
      ({email = 'no@example.com'}) => ({email, password: PASSWORD}),
    ],
    ['POST /console/sign-out', TO_SIGN_IN],
    ['POST /console/reports/decision', TO_SIGN_IN],
    ['POST /console/images/decision', TO_SIGN_IN],
    ['POST /console/users/decision', TO_SIGN_IN],
    ['POST /console/audit/undo', TO_SIGN_IN],
    ['POST /console/{*form}', alike(404), {form: 'other'}],

    // Last, since they change the caller's standing.
    ['POST /teams/join', signedIn(OK, 404, 403), {token}],
    ['POST /auth/logout', ANY_USER],
  ];
}

const WATCHERS = ['unrelated', 'removed'];

/** Which outsiders hear each event, when the owner's doings cause it. */
export const hearers = {
  // An event's. A tournament's reaches its watchers.
  'announcement:new': [],
  'event:counts': WATCHERS,
  'event:changed': WATCHERS,
  'photos:changed': WATCHERS,
  'tournament:updated': WATCHERS,
  'match:updated': WATCHERS,
  'scorekeepers:changed': [],
  'match:live': WATCHERS,
  'standings:updated': WATCHERS,
  'spectator-link:switched': WATCHERS,
  'team:changed': ['blocked'],
  'conversation:changed': ['blocked'],
  'message:new': [],
  'inbox:changed': [],
  'membership:removed': [],
  'room:closed': [],
  'image:checked': [],
  'image:flagged': [],
  'notification:new': [],
  'notification:read': [],
  'badge:earned': [],
  'badge:revoked': [],
  'visibility:changed': [],
  resync: ['unrelated', 'blocked', 'removed'],
};
