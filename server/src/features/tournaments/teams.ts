// What teams and their owners do to tournaments.
import type {
  TeamEntry,
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournamentState';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {notifyGrouped} from '../notifications/grouping';
import {ownsTeam} from '../teams/queries';
import {selectOwnedTeamIds} from './departures.queries';
import * as queries from './queries';
import {revise, reviseEach, reviseTournamentsOf} from './revise';
import {selectState} from './state.queries';
import {
  enter,
  entryOf,
  renameTeam,
  withoutTeam,
  type NamedTeam,
} from './transitions/entries';
import type {withdraw} from './transitions/withdrawals';

async function notifyOrganiser(
  tx: Transaction,
  fromUserId: string,
  {id, organiserId}: queries.Locked,
  kind: 'team-entered' | 'team-withdrew',
  {name}: TournamentState,
  {teamId, teamName}: TeamEntry,
): Promise<void> {
  if (organiserId && organiserId !== fromUserId) {
    await notifyGrouped(tx, organiserId, {
      kind,
      fromUserId,
      subject: {tournamentId: id},
      words: {name, team: teamName},
      groupKey: `${id}:${fromUserId}`,
      memberId: teamId,
    });
  }
}

export const enterTeam = (
  {db}: Context,
  viewer: Viewer,
  {id, teamId}: {id: string; teamId: string},
): Promise<TeamEntry> =>
  db.transaction(async tx => {
    const team = await queries.lockOwnTeam(tx, viewer.id, teamId);
    const locked = await queries.lockTournament(tx, viewer.id, id);
    if (!team) {
      throw new Refusal('entry-owner-only');
    }
    const state = await selectState(tx, id);
    const entered = enter(state, team, await selectOwnedTeamIds(tx, viewer.id));
    if (
      locked.organiserId !== viewer.id &&
      state.entriesCloseAt &&
      state.entriesCloseAt <= tx.now.toISOString()
    ) {
      throw new Refusal('entries-locked');
    }
    // `enter` either appends the entry or throws.
    const entry = entered.entries.at(-1) as TeamEntry;
    await revise(tx, state, entered);
    await notifyOrganiser(tx, viewer.id, locked, 'team-entered', state, entry);
    return entry;
  });

/** Takes a team out. Its owner or the organiser may do this. */
export const takeTeamOut = (
  {db}: Context,
  {
    viewer,
    input,
  }: {viewer: Viewer; input: {id: string; entryId: string; annul?: boolean}},
  transition: typeof withdraw,
): Promise<TournamentChange> =>
  db.transaction(async tx => {
    const locked = await queries.lockTournament(tx, viewer.id, input.id);
    const state = await selectState(tx, input.id);
    const entry = entryOf(state, input.entryId);
    if (
      locked.organiserId !== viewer.id &&
      !(await ownsTeam(tx, viewer.id, entry.teamId))
    ) {
      throw new Refusal('entry-owner-only');
    }
    if (locked.organiserId !== viewer.id && input.annul !== undefined) {
      throw new Refusal('organiser-only');
    }
    const wanted = transition(state, entry, tx.now, input.annul);
    if (!entry.withdrawn) {
      await notifyOrganiser(
        tx,
        viewer.id,
        locked,
        'team-withdrew',
        state,
        entry,
      );
    }
    return revise(tx, state, wanted, viewer.id);
  });

/** Removes teams from undrawn tournaments. Refuses while one plays in a drawn one. */
export const withdrawDeletedTeams = (
  tx: Transaction,
  teamIds: string[],
): Promise<void> =>
  reviseTournamentsOf(tx, teamIds, state => {
    const playing = state.entries.some(
      ({teamId, seed, withdrawn}) =>
        teamIds.includes(teamId) && seed && !withdrawn,
    );
    if (state.status === 'running' && playing) {
      throw new Refusal('team-in-tournament', {words: {name: state.name}});
    }
    return state.status === 'entry'
      ? teamIds.reduce(withoutTeam, state)
      : state;
  });

/** A drawn tournament keeps the name that the team had at the draw. */
export const renameInUndrawn = (
  tx: Transaction,
  team: NamedTeam,
): Promise<void> =>
  reviseTournamentsOf(tx, [team.id], state =>
    state.status === 'entry' ? renameTeam(state, team) : state,
  );

/** For a name that a moderator has taken down. */
export const renameEverywhere = async (
  tx: Transaction,
  team: NamedTeam,
): Promise<void> =>
  reviseEach(
    tx,
    await queries.lockTournamentsOfTeams(tx, [team.id], {evenIfOver: true}),
    state => renameTeam(state, team),
  );
