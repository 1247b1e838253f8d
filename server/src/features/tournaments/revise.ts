import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournaments';
import type {Transaction} from '../../platform/database/database';
import {countsChanged} from '../events/entries';
import {detailsChanged} from '../events/service';
import {notifyAll} from '../notifications/service';
import {grantTournamentBadges} from './badges';
import {tournamentRevised} from './feed';
import {lockTournamentsOfTeam, selectMembers} from './queries';
import * as queries from './revise.queries';
import {changeBetween, historyBetween} from './rules/changes';
import {newsBetween} from './rules/news';
import {nextRevision} from './rules/settle';
import {selectState} from './state.queries';

async function tellTeams(
  tx: Transaction,
  before: TournamentState,
  after: TournamentState,
  authorId?: string,
): Promise<void> {
  const news = newsBetween(before, after);
  const members = await selectMembers(
    tx,
    after.id,
    news.flatMap(({teamIds}) => teamIds),
  );
  await notifyAll(
    tx,
    news.map(({kind, teamIds, words}) => ({
      kind,
      subject: {tournamentId: after.id},
      words: {...words, name: after.name},
      userIds: members
        .filter(({teamId}) => teamIds.includes(teamId))
        .map(({userId}) => userId)
        .filter(userId => userId !== authorId),
    })),
  );
}

/**
 * The one way a tournament changes. Given a locked tournament and what a rule
 * made of it, stores the next revision, pushes it and tells the teams, all but
 * the change's author.
 */
export async function revise(
  tx: Transaction,
  before: TournamentState,
  wanted: TournamentState,
  authorId?: string,
): Promise<TournamentChange> {
  const after = nextRevision(before, wanted);
  const change = changeBetween(before, after);
  if (after === before) {
    return change;
  }
  const {id, revision} = after;

  await queries.updateTournament(tx, after, change);
  if (change.entries) {
    await queries.replaceEntries(tx, after);
    await queries.updateLinkedEvent(tx, after);
    await countsChanged.announce(tx, {id: after.eventId});
    // Of a change to the entries, the event's card shows only the count.
    if (after.entries === before.entries) {
      await detailsChanged.announce(tx, {id: after.eventId});
    }
  }
  if (before.drawRevision && !after.drawRevision) {
    await queries.deleteMatches(tx, id);
  }
  if (change.matches?.length) {
    const history = historyBetween(before, after);
    await queries.upsertMatches(tx, revision, change.matches, history);
  }
  await tournamentRevised.announce(tx, {id, revision});
  await tellTeams(tx, before, after, authorId);
  await grantTournamentBadges(tx, before, after);
  return change;
}

/** Applies one rule to each of these locked tournaments. */
export async function reviseEach(
  tx: Transaction,
  ids: string[],
  rule: (state: TournamentState) => TournamentState,
): Promise<void> {
  for (const id of ids) {
    const state = await selectState(tx, id);
    await revise(tx, state, rule(state));
  }
}

export const reviseTournamentsOf = async (
  tx: Transaction,
  teamId: string,
  rule: (state: TournamentState) => TournamentState,
): Promise<void> =>
  reviseEach(tx, await lockTournamentsOfTeam(tx, teamId), rule);
