// What follows when a moderator resets a nickname, a team's name and introduction,
// or guests' names.
import {randomInt} from 'node:crypto';
import type {Language} from '@hitoase/contract/languages';
import {translator} from '../../../translations/translator';
import type {Enforcer, Profile} from '../features/console/enforcer';
import {notify} from '../features/notifications/service';
import {teamChanged} from '../features/teams/members';
import {eraseRecruiting} from '../features/teams/recruiting.queries';
import {reviseEach} from '../features/tournaments/revise';
import {renameEverywhere} from '../features/tournaments/teams';
import {renameTeam} from '../features/tournaments/transitions/entries';
import {refreshHolders, refreshViewers} from '../features/visibility/changes';
import type {Transaction} from '../platform/database/database';
import * as queries from './nameReset.queries';

const plainName = ({type}: Profile, language: Language | null): string =>
  translator.getFixedT(language ?? 'ja')(`plainNames.${type}`, {
    digits: randomInt(1000, 10_000),
  });

async function eraseFromNotifications(
  tx: Transaction,
  profile: Profile,
  names: string[],
): Promise<void> {
  const readerIds = await queries.deleteNotificationsNaming(tx, profile, names);
  await refreshViewers(tx, [...new Set(readerIds)]);
}

const resetOwnName: Enforcer['resetName'] = async (tx, profile, rule) => {
  const {type, id, names} = profile;
  const named = await queries.lockNamed(tx, profile);
  const stillShown = names.filter(
    name => name === named?.name || named?.entryNames.includes(name),
  );
  const unlisted = type === 'team' && (await eraseRecruiting(tx, id)) > 0;
  if (!named || (stillShown.length === 0 && !unlisted)) {
    return undefined;
  }
  // A name chosen since the report stays, and replaces the old one in tournaments.
  const name = stillShown.includes(named.name)
    ? plainName(profile, named.language)
    : named.name;
  await queries.updateName(tx, profile, name);
  await eraseFromNotifications(tx, profile, stillShown);
  await refreshHolders(tx, id);
  if (type === 'team') {
    await teamChanged.publish(tx, {id});
    await renameEverywhere(tx, {id, name});
  }
  await notify(tx, named.authorId ? [named.authorId] : [], {
    kind: 'name-reset',
    subject: type === 'team' ? {teamId: id} : {},
    words: {context: unlisted ? 'listing' : type, name, rule},
  });
  return named;
};

const resetGuestNames: Enforcer['resetName'] = async (tx, profile, rule) => {
  const tournament = await queries.lockTournamentOf(tx, profile.id);
  if (!tournament) {
    return undefined;
  }
  const {tournamentId, title, authorId, language} = tournament;
  const guests = await queries.selectGuests(tx, tournamentId, profile.names);
  if (guests.length === 0) {
    return undefined;
  }
  const renamed = guests.map(({id}) => ({
    id,
    name: plainName(profile, language),
  }));
  await reviseEach(tx, [tournamentId], state =>
    renamed.reduce(renameTeam, state),
  );
  await eraseFromNotifications(
    tx,
    profile,
    guests.map(({name}) => name),
  );
  await notify(tx, authorId ? [authorId] : [], {
    kind: 'name-reset',
    subject: {tournamentId},
    words: {context: 'event', title, rule},
  });
  return tournament;
};

export const resetName: Enforcer['resetName'] = (tx, profile, rule) =>
  (profile.type === 'event' ? resetGuestNames : resetOwnName)(
    tx,
    profile,
    rule,
  );
