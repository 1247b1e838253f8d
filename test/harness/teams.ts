import {randomUUID} from 'node:crypto';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';

/** A team of these users, owned by the first, with the link that they joined by. */
export async function formTeam(owner, ...members) {
  const team = await owner.call(teamRoutes.create, {
    name: 'Ueno Pandas',
    sport: 'futsal',
  });
  const {token} = await owner.call(inviteRoutes.createLink, {id: team.id});
  for (const member of members) {
    await member.call(inviteRoutes.joinByLink, {token});
  }
  return {...team, token};
}

/** Sends a message, and gives the acknowledgement. */
export const say = (socket, conversationId, text, more = {}) =>
  socket.emitWithAck('message:send', {
    conversationId,
    clientId: randomUUID(),
    text,
    ...more,
  });
