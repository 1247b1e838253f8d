import {chatRoutes} from '@hitoase/contract/chat';
import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {teamRoutes} from '@hitoase/contract/teams';
import {hostEvent, notificationsOf, signUpMany} from '../../harness/events';
import {approvedPicture} from '../../harness/images';
import {signInModerator, report} from '../../harness/reports';
import {block} from '../../harness/safety';
import {expect} from '../../harness/serverTest';
import {formTeam, say} from '../../harness/teams';
import {hostTournament} from '../../harness/tournaments';

export const FAVOURITE = {region: 'osaka', sport: 'golf', gender: 'any'};

/**
 * An owner with one of everything, a member in good standing, and five
 * outsiders. The last three were in the owner's team and event, with their
 * sockets in its rooms, and the blocked one is still in the team.
 */
export async function setScene(world) {
  const owner = await world.signUp('Olivia');
  const [member, unrelated, blocked, removed, suspended] = await signUpMany(
    world,
    5,
  );
  const insiders = [member, blocked, removed, suspended];
  const [photo, chatPhoto] = [
    await approvedPicture(world, owner),
    await approvedPicture(world, owner),
  ];
  const event = await hostEvent(owner, {
    title: 'Owned event',
    capacity: 10,
    photoIds: [photo.id],
  });
  const team = await formTeam(owner, ...insiders);
  const openCup = await hostTournament(owner, {
    name: 'Owned cup',
    pending: 'A',
  });
  const cup = await hostTournament(owner, {
    name: 'Owned league',
    format: 'league',
    accepted: 'ABC',
    drawn: true,
  });
  const circle = await formTeam(owner, ...insiders);
  await owner.call(teamRoutes.update, {
    id: circle.id,
    recruiting: true,
    region: 'tokyo',
  });
  await owner.call(teamRoutes.removeMember, {
    id: circle.id,
    userId: removed.id,
  });
  const practice = await hostEvent(owner, {
    title: 'Private words',
    hostTeamId: circle.id,
    membersOnly: true,
  });
  const direct = await member.call(chatRoutes.openDirect, {eventId: event.id});
  const rooms = {
    event: {type: 'event', id: event.id},
    tournament: {type: 'tournament', id: cup.id},
    teamChat: {type: 'conversation', id: team.conversationId},
    directChat: {type: 'conversation', id: direct.id},
  };

  for (const user of [owner, unrelated, ...insiders]) {
    user.ownTeam = await formTeam(user);
    user.socket = await world.connect(user);
    for (const room of Object.values(rooms)) {
      await user.socket.emitWithAck('room:join', room);
    }
  }
  for (const user of insiders) {
    await user.call(eventRoutes.join, {id: event.id});
  }
  const message = await say(
    owner.socket,
    team.conversationId,
    'Private words',
    {imageId: chatPhoto.id},
  );
  await say(owner.socket, direct.id, 'Private words');

  await block(owner, blocked);
  await owner.call(eventRoutes.removeEntrant, {
    id: event.id,
    userId: removed.id,
  });
  await owner.call(teamRoutes.removeMember, {id: team.id, userId: removed.id});
  const moderatorConsole = await signInModerator(world);
  await moderatorConsole.rule(
    await report(member, 'user', suspended),
    'suspend',
  );
  await expect
    .poll(() => [
      blocked.socket.heard('room:closed').length,
      removed.socket.heard('room:closed').length,
      suspended.socket.connected,
      unrelated.socket.heard('visibility:changed').length,
    ])
    .toEqual([2, 1, false, 1]);

  const personal = [
    owner.email,
    owner.inviteCode,
    'Private words',
    chatPhoto.id,
  ];
  const everything = [...personal, owner.nickname, 'Owned', photo.id];
  // A notification's sentence names the event where the block ended their entry.
  const allButLostPlace = everything.flatMap(secret =>
    secret === 'Owned'
      ? ['"Owned event"', 'Owned cup', 'Owned league']
      : secret,
  );
  return {
    moderatorConsole,
    owner,
    member,
    event,
    team,
    circle,
    practice,
    openCup,
    cup,
    direct,
    rooms,
    message,
    photo,
    chatPhoto,
    scorekeeperLink: await owner.call(scorekeeperRoutes.openLink, openCup),
    match: await cup.matchOf('A', 'B'),
    notification: (await notificationsOf(owner))[0],
    favourite: await owner.call(favouriteRoutes.create, FAVOURITE),
    /** Nothing that is sent to an outsider may hold one of their `secrets`. */
    outsiders: {
      signedOut: {tokens: {}, ownTeam: team, secrets: everything},
      unrelated: {...unrelated, secrets: personal},
      blocked: {...blocked, secrets: allButLostPlace},
      removed: {...removed, secrets: personal},
      suspended: {...suspended, secrets: everything},
    },
  };
}
