import {isDeepStrictEqual} from 'node:util';
import {
  entryOfTeam,
  type TournamentChange,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import type {Transaction} from '../../platform/database/database';
import {countsChanged} from '../events/entries';
import {detailsChanged} from '../events/service';
import {closeEntryNotifications} from '../notifications/grouping';
import {notifyAll} from '../notifications/service';
import {grantTournamentBadges} from './badges';
import {changeBetween, type Step} from './changes';
import {tournamentRevised} from './feed';
import {notificationsBetween} from './notifications';
import {lockTournamentsOfTeams, selectPlayers} from './queries';
import * as queries from './revise.queries';
import {selectStates} from './state.queries';
import {nextRevision} from './transitions/nextRevision';

async function notifyTeams(
  tx: Transaction,
  steps: Step[],
  authorId?: string,
): Promise<void> {
  const notifications = steps.flatMap(({before, after}) =>
    notificationsBetween(before, after).map(item => ({
      ...item,
      id: after.id,
      name: after.name,
    })),
  );
  const playersOf = await selectPlayers(tx, notifications);
  await notifyAll(
    tx,
    notifications.map(({id, name, kind, teamIds, words}) => ({
      kind,
      subject: {tournamentId: id},
      words: {...words, name},
      userIds: playersOf({id, teamIds}).filter(userId => userId !== authorId),
    })),
  );
}

const pendingTeamIds = ({entries}: TournamentState): string[] =>
  entries.filter(({status}) => status === 'pending').map(({teamId}) => teamId);

const decidesEntry = ({before, after}: Step): boolean =>
  pendingTeamIds(before).some(teamId => {
    const entry = entryOfTeam(after, teamId);
    return entry && entry.status !== 'pending';
  });

async function storeDetails(tx: Transaction, steps: Step[]): Promise<void> {
  const eventOf = ({after}: Step): {id: string} => ({id: after.eventId});
  await queries.replaceEntries(tx, steps);
  await queries.updateLinkedEvents(tx, steps);
  for (const {after} of steps.filter(decidesEntry)) {
    await closeEntryNotifications(tx, after.id, pendingTeamIds(after));
  }
  await countsChanged.publishAll(tx, steps.map(eventOf));
  // A change to the entries alone affects only the count on the event's card.
  await detailsChanged.publishAll(
    tx,
    steps
      .filter(
        ({before, after}) =>
          isDeepStrictEqual(after.entries, before.entries) ||
          after.status !== before.status,
      )
      .map(eventOf),
  );
}

/**
 * The one way tournaments change. Stores their next revisions, pushes them and
 * tells the teams, all but the change's author.
 */
async function saveSteps(
  tx: Transaction,
  proposed: Step[],
  authorId?: string,
): Promise<void> {
  const steps = proposed.filter(({before, after}) => after !== before);
  if (steps.length === 0) {
    return;
  }
  const detailed = steps.filter(({change}) => change.entries);
  const undrawn = steps.filter(
    ({before, after}) => before.drawRevision && !after.drawRevision,
  );
  const played = steps.filter(({change}) => change.matches?.length);

  await queries.updateTournaments(tx, steps);
  if (detailed.length > 0) {
    await storeDetails(tx, detailed);
  }
  if (undrawn.length > 0) {
    await queries.deleteMatches(tx, undrawn);
  }
  if (played.length > 0) {
    await queries.upsertMatches(tx, played, authorId);
  }
  await tournamentRevised.publishAll(
    tx,
    steps.map(({after: {id, revision}}) => ({id, revision})),
  );
  await notifyTeams(tx, steps, authorId);
  await grantTournamentBadges(tx, steps);
}

function stepTo(before: TournamentState, wanted: TournamentState): Step {
  const after = nextRevision(before, wanted);
  return {before, after, change: changeBetween(before, after)};
}

/** Saves the state that a transition returned. The tournament must be locked. */
export async function revise(
  tx: Transaction,
  before: TournamentState,
  wanted: TournamentState,
  authorId?: string,
): Promise<TournamentChange> {
  const step = stepTo(before, wanted);
  await saveSteps(tx, [step], authorId);
  return step.change;
}

/** Applies one transition to each of these locked tournaments. */
export async function reviseEach(
  tx: Transaction,
  ids: string[],
  transition: (state: TournamentState) => TournamentState,
): Promise<void> {
  if (ids.length > 0) {
    const states = await selectStates(tx, ids);
    await saveSteps(
      tx,
      states.map(state => stepTo(state, transition(state))),
    );
  }
}

export const reviseTournamentsOf = async (
  tx: Transaction,
  teamIds: string[],
  transition: (state: TournamentState) => TournamentState,
): Promise<void> =>
  reviseEach(tx, await lockTournamentsOfTeams(tx, teamIds), transition);
