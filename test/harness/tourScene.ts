import {eventRoutes} from '@hitoase/contract/events';
import {favouriteRoutes} from '@hitoase/contract/favourites';
import {scorekeeperRoutes} from '@hitoase/contract/scorekeepers';
import {inviteRoutes} from '@hitoase/contract/teams';
import {hostEvent} from './events';
import {approvedPicture, pendingPicture} from './images';
import {signInModerator, report} from './reports';
import {block} from './safety';
import {formTeam, say, startChat} from './teams';
import {hostTournament} from './tournaments';

/** Gives Aki something to see on every screen, and the console on every page. */
export async function setTourScene(world) {
  const {id: chat, teamId: team, aki, ren, akis, rens} = await startChat(world);
  const max = await world.signUp('Max');
  await aki.call(favouriteRoutes.create, {
    region: 'tokyo',
    sport: 'futsal',
    gender: 'any',
  });

  const photo = await approvedPicture(world, ren);
  const event = await hostEvent(ren, {photoIds: [photo.id]});
  const hosted = await hostEvent(aki);
  await ren.call(eventRoutes.join, {id: hosted.id});

  const unchecked = await pendingPicture(world, aki);
  await say(akis, chat, 'Our court', {imageId: unchecked.id});
  await say(rens, chat, 'See you there');
  const rivals = await formTeam(ren);
  await ren.call(inviteRoutes.invite, {id: rivals.id, userId: aki.id});

  const openCup = await hostTournament(aki, {accepted: 'A', pending: 'B'});
  const cup = await hostTournament(ren, {accepted: 'ABC', drawn: true});
  const league = await hostTournament(aki, {
    format: 'league',
    accepted: 'ABC',
    drawn: true,
  });
  await cup.play('B 2-1 C');
  await league.play('A 2-1 B');

  await block(aki, max);
  const moderatorConsole = await signInModerator(world);
  await moderatorConsole.rule(
    await report(ren, 'event', await hostEvent(max)),
    'hide',
  );

  return {
    aki,
    chat,
    team,
    teamLink: rivals.token,
    event: event.id,
    hosted: hosted.id,
    openCup: openCup.id,
    cup: cup.id,
    league: league.id,
    match: (await league.matchOf('A', 'C')).id,
    scorekeeperLink: (await ren.call(scorekeeperRoutes.openLink, {id: cup.id}))
      .token,
    spectatorUrl: (await league.call('openSpectatorLink')).url,
    report: (await report(ren, 'user', max)).id,
  };
}
