import accounts from './accounts.json';
import chat from './chat.json';
import common from './common.json';
import console from './console.json';
import discovery from './discovery.json';
import events from './events.json';
import images from './images.json';
import names from './names.json';
import notifications from './notifications.json';
import teams from './teams.json';
import tournaments from './tournaments.json';

export const en = [
  accounts,
  chat,
  common,
  console,
  discovery,
  events,
  images,
  names,
  notifications,
  teams,
  tournaments,
] as const;
