// What teams and their owners do to tournaments.
import type {
  TeamEntry,
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournaments';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {notify} from '../notifications/service';
import {ownsTeam} from '../teams/queries';
import * as queries from './queries';
import {revise, reviseTournamentsOf} from './revise';
import {enter, entryOf, withoutTeam} from './rules/entries';
import {selectState} from './state.queries';

async function tellOrganiser(
  tx: Transaction,
  fromUserId: string,
  {id, organiserId}: queries.Locked,
  kind: 'team-entered' | 'team-withdrew',
  {name}: TournamentState,
  {teamId, teamName}: TeamEntry,
): Promise<void> {
  if (organiserId && organiserId !== fromUserId) {
    await notify(tx, [organiserId], {
      kind,
      fromUserId,
      subject: {tournamentId: id},
      words: {name, team: teamName},
      onceKey: `${id}:${teamId}`,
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
    const entered = enter(state, team);
    // `enter` has appended it, or thrown.
    const entry = entered.entries.at(-1) as TeamEntry;
    await revise(tx, state, entered);
    await tellOrganiser(tx, viewer.id, locked, 'team-entered', state, entry);
    return entry;
  });

/** Takes a team out, on the word of its owner or of the organiser. */
export const takeTeamOut = (
  {db}: Context,
  {viewer, input}: {viewer: Viewer; input: {id: string; entryId: string}},
  rule: (state: TournamentState, entry: TeamEntry) => TournamentState,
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
    await tellOrganiser(tx, viewer.id, locked, 'team-withdrew', state, entry);
    return revise(tx, state, rule(state, entry), viewer.id);
  });

/** Takes teams out of those not yet drawn, and refuses while one plays in any. */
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

/** Sends the entries again, which by now read the team's new name. */
export const announceTeamName = (
  tx: Transaction,
  teamId: string,
): Promise<void> =>
  reviseTournamentsOf(tx, [teamId], state => ({
    ...state,
    entries: [...state.entries],
  }));
