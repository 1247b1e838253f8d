// What follows when a moderator resets a nickname, or a team's name and introduction.
import {randomInt} from 'node:crypto';
import {translator} from '../../../translations/translator';
import type {Enforcer} from '../features/console/enforcer';
import {notify} from '../features/notifications/service';
import {teamChanged} from '../features/teams/members';
import {eraseListing} from '../features/teams/recruiting.queries';
import {renameEverywhere} from '../features/tournaments/teams';
import {refreshHolders, refreshViewers} from '../features/visibility/changes';
import * as queries from './nameReset.queries';

export const resetName: Enforcer['resetName'] = async (tx, profile, rule) => {
  const {type, id, names} = profile;
  const named = await queries.lockNamed(tx, profile);
  const stillShown = names.filter(
    name => name === named?.name || named?.entryNames.includes(name),
  );
  const unlisted = type === 'team' && (await eraseListing(tx, id)) > 0;
  if (!named || (stillShown.length === 0 && !unlisted)) {
    return undefined;
  }
  const t = translator.getFixedT(named.language ?? 'ja');
  // A name chosen since the report stays, and replaces the old one in tournaments.
  const name = stillShown.includes(named.name)
    ? t(`plainNames.${type}`, {digits: randomInt(1000, 10_000)})
    : named.name;
  await queries.updateName(tx, profile, name);
  const readerIds = await queries.deleteNotificationsNaming(
    tx,
    profile,
    stillShown,
  );
  await refreshViewers(tx, [...new Set(readerIds)]);
  await refreshHolders(tx, id);
  if (type === 'team') {
    await teamChanged.announce(tx, {id});
    await renameEverywhere(tx, {id, name});
  }
  await notify(tx, named.authorId ? [named.authorId] : [], {
    kind: 'name-reset',
    subject: type === 'team' ? {teamId: id} : {},
    words: {context: unlisted ? 'listing' : type, name, rule},
  });
  return named;
};
