import {japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {button, choose, input, pickTime} from './browserTest';

/** Fills in and saves "Host a tournament", with every tap that a finger would need. */
export async function saveNewTournament(page, name, sport) {
  await input(page, 'Name').click();
  await input(page, 'Name').fill(name);
  await choose(page, 'Sport', sport);
  await pickTime(page, 'Starts', `${shiftDay(japanDay(Date.now()), 3)}T10:00`);
  await button(page, /^Venue:/).click();
  await input(page, 'Search by name or city').fill('こまざわ');
  await button(page, /Komazawa/)
    .first()
    .click();
  await button(page, 'Use this place').click();
  await button(page, 'Save').click();
}
