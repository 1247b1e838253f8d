import {accountRoutes} from '@hitoase/contract/accounts';
import {discoveryRoutes} from '@hitoase/contract/discovery';
import {eventRoutes} from '@hitoase/contract/events';
import {teamRoutes} from '@hitoase/contract/teams';
import {isFuture} from 'date-fns';
import type {Sharp} from 'sharp';
import {decideImage} from '../../server/src/features/console/imageReview';
import {changeRole} from '../../server/src/features/console/roles';
import type {Actor} from '../apiClient';
import type {DevServer} from '../server/startDevServer';
import {uploadImage} from '../uploadImage';
import {AROUND_BALL, drawCourt, drawnSports} from './drawCourt';
import {moderatorLogin, type People} from './people';

/** Photos on a few events and teams, a moderator, and one image for them to decide. */
export async function seedImages(
  {url, context}: DevServer,
  people: People,
): Promise<void> {
  async function upload(actor: Actor, picture: Sharp): Promise<string> {
    // Renews the token, if the seed has moved the clock past it.
    await actor.call(accountRoutes.me, undefined);
    return (await uploadImage(url, actor, await picture.toBuffer())).id;
  }

  for (const sport of drawnSports) {
    const court = drawCourt(sport);
    const ball = court.clone().extract(AROUND_BALL);
    const events = await people.aki.call(discoveryRoutes.list, {sport});
    const event = events.items.find(
      ({isTournament, startsAt}) => !isTournament && isFuture(startsAt),
    );
    const host = Object.values(people).find(({id}) => id === event?.hostId);
    if (event && host) {
      const photoIds = [await upload(host, court), await upload(host, ball)];
      await host.call(eventRoutes.edit, {id: event.id, photoIds});
    }
    for (const owner of [people.aki, people.ren]) {
      const {items} = await owner.call(teamRoutes.mine, undefined);
      const team = items.find(
        mine => mine.sport === sport && mine.ownerId === owner.id,
      );
      if (team) {
        const photoId = await upload(owner, ball);
        await owner.call(teamRoutes.update, {id: team.id, photoId});
      }
    }
  }

  // A picture that the moderator removed is flagged when it comes again.
  await changeRole(context, moderatorLogin, 'grant');
  const upsideDown = drawCourt('tennis').flip();
  const removedId = await upload(people.lucas, upsideDown);
  const moderator = {...people.misaki, recusedId: null};
  for (const decision of ['reject', 'take-down'] as const) {
    await decideImage(context, moderator, removedId, decision);
  }
  await people.lucas.call(accountRoutes.update, {
    avatarId: await upload(people.lucas, upsideDown),
  });
}
