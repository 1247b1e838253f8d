import about from './about.json';
import accounts from './accounts.json';
import badges from './badges.json';
import chat from './chat.json';
import common from './common.json';
import console from './console.json';
import discovery from './discovery.json';
import events from './events.json';
import hosting from './hosting.json';
import images from './images.json';
import names from './names.json';
import notifications from './notifications.json';
import profile from './profile.json';
import reports from './reports.json';
import rules from './rules.json';
import safety from './safety.json';
import scoring from './scoring.json';
import spectators from './spectators.json';
import teams from './teams.json';
import timetable from './timetable.json';
import tournaments from './tournaments.json';

export const en = [
  about,
  accounts,
  badges,
  chat,
  common,
  console,
  discovery,
  events,
  hosting,
  images,
  names,
  notifications,
  profile,
  reports,
  rules,
  safety,
  scoring,
  spectators,
  teams,
  timetable,
  tournaments,
] as const;
