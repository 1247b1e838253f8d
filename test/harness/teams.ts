import {randomUUID} from 'node:crypto';
import {chatRoutes} from '@hitoase/contract/chat';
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

/** Aki's team chat with Ren in it, and a socket for each. */
export async function startChat(world) {
  const [aki, ren] = [await world.signUp('Aki'), await world.signUp('Ren')];
  const {id: teamId, conversationId: id, token} = await formTeam(aki, ren);
  const [akis, rens] = [await world.connect(aki), await world.connect(ren)];
  return {id, teamId, token, aki, ren, akis, rens};
}

export const textsOf = async (user, id) =>
  (await user.call(chatRoutes.messages, {id})).items.map(({text}) => text);

export const unreadOf = async user =>
  (await user.call(chatRoutes.countUnread)).count;
