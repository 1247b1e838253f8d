import type {TournamentState} from '@hitoase/contract/tournaments';
import type {Transaction} from '../../platform/database/database';
import {revise} from './revise';
import {selectState} from './state.queries';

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
