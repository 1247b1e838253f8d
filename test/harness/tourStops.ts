import {aboutPages, aboutPath} from '@hitoase/contract/about';
import {LINK_PATH} from '@hitoase/contract/links';

// A stop is a screen's name, its path (null to go on from the last stop) and
// the translation keys of what to tap there.

export const signedOutStops = [
  ['SignUp', '/sign-up', 'account.region'],
  ['ForgotPassword', '/forgot-password'],
  ['NewPassword', '/new-password/aki@example.com'],
  ['SignIn', '/sign-in'],
];

const findingStops = ({event, hosted}) => [
  ['Home', '/', 'home.host'],
  ['Home', null, 'filters.date'],
  ['Calendar', '/calendar'],
  ['Map', '/map'],
  ['Notifications', '/notifications'],
  ['EventDetail', `/events/${event}`, 'actions.more', 'reporting.event'],
  ['EventDetail', `/events/${hosted}`, 'actions.more', 'event.cancel.action'],
  ['VenueMap', `/events/${event}`, 'venue.openMap'],
  ['Entrants', `/events/${hosted}/entrants`, 'regions.tokyo'],
  ['Entrants', `/events/${hosted}/entrants`, 'attendance.tab'],
  ['Announce', `/events/${hosted}/announce`],
  ['EditEvent', `/events/${hosted}/edit`],
  ['CreateEvent', '/new-event'],
  ['VenueSearch', null, 'venue.label'],
  ['VenuePin', null, 'venue.dropPin'],
  ['Schedule', '/schedule'],
  ['Favourites', '/favourites'],
  ['EditFavourite', null, 'favourites.add'],
];

const tournamentStops = ({openCup, cup, league, match, scorekeeperLink}) => [
  ['CreateTournament', '/new-tournament'],
  ['TournamentDetail', `/tournaments/${openCup}`, 'entries.enter'],
  ['TournamentDetail', `/tournaments/${cup}`, 'tournament.tabs.standings'],
  ['TournamentDetail', `/tournaments/${league}`, 'fixtures.versus'],
  ['TournamentDetail', null, 'tournament.tabs.standings'],
  ['TournamentDetail', null, 'tournament.manage', 'timetable.title'],
  ['Scoreboard', `/tournaments/${league}/scoreboard/${match}`],
  ['Scorekeepers', `/tournaments/${league}/scorekeepers`],
  ['ScorekeeperInvite', `/scorekeeper-invites/${scorekeeperLink}`],
  ['AddEntrants', `/tournaments/${openCup}/entrants`],
  ['Plan', `/tournaments/${openCup}/plan`, 'plan.customise'],
  ['EditTournament', `/tournaments/${league}/edit`],
];

const personalStops = ({team, chat, teamLink}) => [
  ['Inbox', '/inbox', 'vanished.title'],
  ['Chat', `/chats/${chat}`],
  ['Team', `/teams/${team}`, 'teams.leave.action'],
  ['EditTeam', `/teams/${team}/edit`],
  ['Invite', `/teams/${team}/invite`],
  ['TeamLink', `/team-invites/${teamLink}`],
  ['CreateTeam', '/new-team'],
  ['FindTeam', '/teams'],
  ['PublicTeam', `/teams/${team}/public`],
  ['Profile', '/profile'],
  ['ConfirmEmail', null, 'confirmEmail.reminder'],
  ['ChangeEmail', '/settings/email'],
  ['EditProfile', '/profile/edit'],
  ['Badges', '/badges'],
  ['NotificationSettings', '/settings/notifications'],
  ['Settings', '/settings'],
  ['ChangePassword', null, 'changePassword.title'],
  ['BlockedUsers', '/blocked-users'],
  ['DeleteAccount', '/delete-account', 'leaving.continue'],
];

export const signedInStops = scene => [
  ['TrackingChoice', null, 'tracking.decline'],
  ...findingStops(scene),
  ...tournamentStops(scene),
  ...personalStops(scene),
];

export const serverPages = ({aki, event, report, spectatorUrl}, language) => [
  ...[
    'reports',
    `reports/${report}`,
    'flagged',
    'approved',
    'users',
    `users/${aki.id}`,
    'audit',
  ].map(page => `/console/${page}`),
  ...aboutPages.map(page => aboutPath(page, language)),
  `${LINK_PATH}events/${event}`,
  spectatorUrl,
  `${spectatorUrl}/screen`,
];
