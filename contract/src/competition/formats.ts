import type {TournamentFormat} from '../events';
import type {Format} from './format';
import {knockout} from './knockout';
import {league} from './league';
import type {Plan} from './rules';

export const formats: Record<TournamentFormat, Format> = {knockout, league};

/** A later stage is a play-off, or else a knockout's consolation bracket. */
export const formatOf = (
  {format, rules}: Plan,
  stage: number,
): TournamentFormat => rules.playoffs[stage - 1]?.format ?? format;

export const hasTable = (plan: Plan, stage: number): boolean =>
  formats[formatOf(plan, stage)].hasTable;

/** Whether some knockout is large enough to have two beaten semi-finalists. */
export const hasSemiFinals = (plan: Plan, entrants: number): boolean =>
  [entrants, ...plan.rules.playoffs.map(({size}) => size)].some(
    (size, stage) => size > 3 && !hasTable(plan, stage),
  );
