import accounts from './accounts.json';
import common from './common.json';
import discovery from './discovery.json';
import events from './events.json';
import names from './names.json';
import notifications from './notifications.json';
import teams from './teams.json';

export const en = [
  accounts,
  common,
  discovery,
  events,
  names,
  notifications,
  teams,
] as const;
