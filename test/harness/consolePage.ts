import {PASSWORD} from '../../dev/seed/people';
import {button, input} from './browserTest';
import {appointModerator} from './console';

/** Signs a new moderator in to the console, in Chromium. */
export async function signInAsModerator(world, page) {
  await page.goto(`${world.url}/console`);
  await input(page, 'E-mail').fill((await appointModerator(world)).email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}
