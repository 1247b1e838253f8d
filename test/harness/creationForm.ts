import {randomUUID} from 'node:crypto';
import {eventForm} from './events';

/** Valid for an event, a tournament, a team and a favourite alike. */
export const creationForm = eventForm({
  clientId: randomUUID(),
  name: 'Winter',
  venue: 'Komazawa',
  format: 'league',
  maxTeams: 4,
  gender: 'any',
});
