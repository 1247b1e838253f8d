import {changeRole} from '../../server/src/features/console/roles';

export {openConsole} from '../../dev/openConsole';

export async function appointModerator(world, nickname = 'Mod') {
  const moderator = await world.signUp(nickname);
  await changeRole(world.context, moderator.email, 'grant');
  return moderator;
}
